import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompletePairing } from '../../domain/genetics/pairing';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';

/** The buttons share one line if their labels fit. */
export function PairingActions({ sireId, damId }: CompletePairing): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const planMating = useLimitCheck('activePlans', () =>
    router.navigate({ pathname: '/plan-edit', params: { sireId, damId } }),
  );
  return (
    <View style={styles.actions}>
      <View style={styles.action}>
        <Button
          variant="secondary"
          label={t('genetics.trialPedigree')}
          onPress={() => router.navigate({ pathname: '/trial-pedigree', params: { sireId, damId } })}
        />
      </View>
      <View style={styles.action}>
        <Button label={t('genetics.planMating')} onPress={planMating} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
