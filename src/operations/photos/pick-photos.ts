import { FailureError } from '../../domain/failures/failure';
import type { PhotoSource, StagedPhoto } from '../../domain/photos/photo';
import type { PhotoPickerResult, PickedPhoto } from '../../services/photo-picker';
import type { Services } from '../../services/services';
import { stageLogo } from './stage-photos';

/** Holds the id of the animal for which a picker is open. */
export const PICKER_TARGET_KEY = 'photoPickerTarget';

/** The value of `PICKER_TARGET_KEY` for an animal that is not saved yet. */
export const NEW_ANIMAL_TARGET = 'newAnimal';

function getPickedPhotos(result: PhotoPickerResult, source: PhotoSource): readonly PickedPhoto[] {
  if (result.status === 'permissionDenied') throw new FailureError({ code: `${source}Denied` });
  return result.status === 'picked' ? result.photos : [];
}

/** Returns no photos if the keeper cancels. `animalId` is null for a new animal. See `recoverInterruptedPhotos`. */
export async function pickPhotos(
  { deviceStateStore, photoPicker }: Services,
  animalId: string | null,
  source: PhotoSource,
): Promise<readonly PickedPhoto[]> {
  await deviceStateStore.setItem(PICKER_TARGET_KEY, animalId ?? NEW_ANIMAL_TARGET);
  try {
    const result = await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary('multiple'));
    return getPickedPhotos(result, source);
  } finally {
    await deviceStateStore.removeItem(PICKER_TARGET_KEY);
  }
}

/** Stages the chosen image as a logo. Returns null if the keeper cancels. */
export async function pickLogo(services: Services): Promise<StagedPhoto | null> {
  const pickedPhotos = getPickedPhotos(await services.photoPicker.pickFromLibrary('single'), 'library');
  if (pickedPhotos.length === 0) return null;
  const { stagedPhotos } = await stageLogo(services, pickedPhotos);
  return stagedPhotos[0] ?? null;
}
