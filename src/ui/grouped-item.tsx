import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { radii, sizes } from './tokens';
import { useSurfaceStyle } from './use-surface-style';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive items look like a `RowGroup`. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  const itemStyle: ViewStyle = {
    overflow: 'hidden',
    borderTopWidth: isFirst ? sizes.border : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return <View style={[surfaceStyle, itemStyle]}>{children}</View>;
}
