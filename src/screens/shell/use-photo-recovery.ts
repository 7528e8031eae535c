import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { refreshQueries } from '../../hooks/query-client';
import { useDialogs } from '../../hooks/use-dialogs';
import { useRoutePayloads } from '../../hooks/use-route-payloads';
import { useServices } from '../../hooks/use-services';
import { recoverInterruptedPhotos } from '../../operations/photos/recover-interrupted-photos';

/** If Android destroyed the app while the camera was open, returns to the animal with the photo that was taken. */
export function usePhotoRecovery(): void {
  const services = useServices();
  const router = useRouter();
  const queryClient = useQueryClient();
  const { recoveredPhotos } = useRoutePayloads();
  const { showError } = useDialogs();

  async function showRecoveredPhotos(): Promise<void> {
    const recovery = await recoverInterruptedPhotos(services);
    if (recovery.status === 'added') {
      await refreshQueries(queryClient);
      router.navigate(`/animal/${recovery.animalId}`);
    } else if (recovery.status === 'staged') {
      const recoveryKey = services.cryptography.generateUuid();
      recoveredPhotos.set(recoveryKey, recovery.stagedPhotos);
      router.push({ pathname: '/animal-edit', params: { recoveryKey } });
    }
  }

  const startRecovery = useEffectEvent(() => {
    showRecoveredPhotos().catch(showError);
  });
  useEffect(() => startRecovery(), []);
}
