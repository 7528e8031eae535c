import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { CompletePairing, Pairing } from '../../domain/genetics/pairing';
import { useInbreeding } from '../../hooks/use-inbreeding';
import { CoiBadge } from './coi-badge';
import { CoiRow } from './coi-row';

/** The COI of a litter of `sireId` and `damId`, for a row of badges. */
export function PairingCoiBadge(pairing: Pairing): ReactElement | null {
  const { data: inbreeding } = useInbreeding(pairing);
  return inbreeding ? <CoiBadge coefficient={inbreeding.coefficient} subject="litter" /> : null;
}

/** The `CoiRow` of a litter of `sireId` and `damId`. It opens the inbreeding detail. */
export function PairingCoiRow({ sireId, damId, isCompact }: CompletePairing & { isCompact?: boolean }): ReactElement {
  const router = useRouter();
  return (
    <CoiRow
      pairing={{ sireId, damId }}
      subject="litter"
      isCompact={isCompact}
      onPress={() => router.navigate({ pathname: '/litter-inbreeding', params: { sireId, damId } })}
    />
  );
}
