import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useDialogs } from './use-dialogs';
import { useLocalizer } from './use-localizer';
import { useRouteCheck } from './use-route-check';

/**
 * While `hasChanges` is true, asks before the route closes by Cancel, a swipe or Android's back button.
 * Returns a function that disables the guard once the changes are saved, until `hasChanges` next becomes true.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isRouteOpen = useRouteCheck();
  const { confirmDestruction } = useDialogs();
  const isDisabledRef = useRef(false);

  useEffect(() => {
    if (hasChanges) isDisabledRef.current = false;
  }, [hasChanges]);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDestruction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: () => {
        // A pending save can close the route while the alert is open.
        if (isRouteOpen()) navigation.dispatch(data.action);
      },
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
