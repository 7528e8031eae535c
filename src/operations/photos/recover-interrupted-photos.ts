import type { StagedPhoto } from '../../domain/photos/photo';
import { UNMONITORED } from '../../domain/progress';
import type { Services } from '../../services/services';
import { addPhotos } from './add-photos';
import { PHOTO_STAGING_DIRECTORY } from './photo-paths';
import { NEW_ANIMAL_TARGET, PICKER_TARGET_KEY } from './pick-photos';
import { stagePhotos } from './stage-photos';

export type PhotoRecovery =
  | { readonly status: 'none' }
  | { readonly status: 'added'; readonly animalId: string }
  | { readonly status: 'staged'; readonly stagedPhotos: readonly StagedPhoto[] };

/**
 * Runs at launch, because Android can destroy the app while the camera is open. The pending photos of a stored animal
 * are added to it, and those of a new animal are staged for its form. Files staged by the last launch are deleted.
 */
export async function recoverInterruptedPhotos(services: Services): Promise<PhotoRecovery> {
  const { deviceStateStore, fileStore, photoPicker } = services;
  await fileStore.deleteEntry(PHOTO_STAGING_DIRECTORY);
  const target = await deviceStateStore.getItem(PICKER_TARGET_KEY);
  if (target === null) return { status: 'none' };

  await deviceStateStore.removeItem(PICKER_TARGET_KEY);
  const pickedPhotos = await photoPicker.recoverPendingPhotos();
  if (pickedPhotos.length === 0) return { status: 'none' };

  if (target === NEW_ANIMAL_TARGET) {
    const { stagedPhotos } = await stagePhotos(services, UNMONITORED, pickedPhotos);
    return { status: 'staged', stagedPhotos };
  }
  await addPhotos(services, UNMONITORED, target, pickedPhotos);
  return { status: 'added', animalId: target };
}
