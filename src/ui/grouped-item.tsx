import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSurfaceStyle } from './use-surface-style';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive items look like a `RowGroup`. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  return (
    <View style={[surfaceStyle, styles.item, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
