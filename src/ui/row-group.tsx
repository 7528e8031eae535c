import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes } from './tokens';
import { useColors } from './use-colors';
import { useSurfaceStyle } from './use-surface-style';

/** A card with a separator between its direct children. Renders nothing without children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement | null {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[surfaceStyle, styles.group, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <View style={[styles.separator, { backgroundColor: colors.border }]} /> : null}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  separator: { height: sizes.border },
});
