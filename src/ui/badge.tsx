import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { radii, spacing, type Tone, toneColorNames } from './tokens';
import { useColors } from './use-colors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon icon={icon} size={14} color={foreground} /> : null}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
