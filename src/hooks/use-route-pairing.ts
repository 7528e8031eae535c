import { useLocalSearchParams } from 'expo-router';

import type { CompletePairing } from '../domain/genetics/pairing';

/** Returns the pairing that the route's `sireId` and `damId` parameters name. */
export function useRoutePairing(): CompletePairing {
  const { sireId, damId } = useLocalSearchParams<{ sireId: string; damId: string }>();
  return { sireId, damId };
}
