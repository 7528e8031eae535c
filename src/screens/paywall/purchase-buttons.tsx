import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import type { PurchaseControls } from './use-purchase';

export function PurchaseButtons({ purchase }: { purchase: PurchaseControls }): ReactElement {
  const { t } = useLocalizer();
  const { startPurchase, startRestore, isBuying, isRestoring } = purchase;
  return (
    <>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.terms}>
        {t('paywall.terms')}
      </Text>
      <Button label={t('paywall.buy')} isBusy={isBuying} isDisabled={isRestoring} onPress={startPurchase} />
      <Button
        label={t('paywall.restore')}
        variant="plain"
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={startRestore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center', paddingBottom: spacing.xs },
});
