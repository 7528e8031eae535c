import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PremiumBadge } from '../../components/premium-badge';
import { useLocalizer } from '../../hooks/use-localizer';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';

/** The placeholder for the next tree, which the free tier cannot add. */
export function LockedTreeCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={[styles.card, { borderColor: colors.chartEdge }]}>
      <PremiumBadge />
      <Text variant="name" style={styles.text}>
        {t('trees.upgrade.title')}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('trees.upgrade.message')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: sizes.border,
  },
  text: { textAlign: 'center' },
});
