import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';
import { useSurfaceStyle } from './use-surface-style';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const surfaceStyle = useSurfaceStyle();
  return <View style={[surfaceStyle, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
