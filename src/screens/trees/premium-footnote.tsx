import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PremiumBadge } from '../../components/premium-badge';
import { useLocalizer } from '../../hooks/use-localizer';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function PremiumFootnote(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View accessible style={styles.footnote}>
      <PremiumBadge />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('trees.unlimited')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { textAlign: 'center' },
});
