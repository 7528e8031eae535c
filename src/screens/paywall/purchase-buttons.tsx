import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import type { PurchaseControls } from './use-purchase';

export function PurchaseButtons({ purchase }: { purchase: PurchaseControls }): ReactElement {
  const { t } = useLocalizer();
  const { startPurchase, startRestore, isBuying, isRestoring } = purchase;
  return (
    <>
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
