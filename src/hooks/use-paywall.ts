import { useLocalSearchParams, useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { LimitKind } from '../domain/premium/limits';
import { useRoutePayload, useRoutePayloads } from './use-route-payloads';
import { useServices } from './use-services';

/** Returns a function that opens the paywall. `onPurchased` resumes the action that `limitKind` blocked. */
export function usePaywall(): (limitKind?: LimitKind, onPurchased?: () => void) => void {
  const router = useRouter();
  const { cryptography } = useServices();
  const { paywallCallbacks } = useRoutePayloads();

  return (limitKind, onPurchased) => {
    const callbackKey = cryptography.generateUuid();
    if (onPurchased) paywallCallbacks.set(callbackKey, onPurchased);
    Keyboard.dismiss();
    router.push({ pathname: '/paywall', params: { limitKind, callbackKey } });
  };
}

/** For the paywall route: returns a function that closes it and resumes the blocked action. */
export function usePaywallResume(): () => void {
  const router = useRouter();
  const { callbackKey } = useLocalSearchParams<{ callbackKey?: string }>();
  const onPurchased = useRoutePayload(useRoutePayloads().paywallCallbacks, callbackKey);

  return () => {
    router.back();
    onPurchased?.();
  };
}
