import { readdirSync } from 'node:fs';
import { relative } from 'node:path';

import sharp from 'sharp';

import type { AnimalPhoto } from '../src/domain/photos/photo';
import { UNMONITORED } from '../src/domain/progress';
import { addPhotos } from '../src/operations/photos/add-photos';
import { listPhotos } from '../src/operations/photos/list-photos';
import { pickPhotos } from '../src/operations/photos/pick-photos';
import type { PickedPhoto } from '../src/services/photo-picker';
import type { TestServices } from './services/create-test-services';
import type { PhotoFixture } from './services/fake-photo-picker';

export const UNREADABLE_PHOTO: PhotoFixture = { bytes: Uint8Array.of(1, 2, 3) };

/** Returns a half-transparent PNG. */
export async function createPhotoFixture(width = 40, height = 30): Promise<PhotoFixture> {
  const image = sharp({ create: { width, height, channels: 4, background: '#1F574080' } });
  return { bytes: await image.png().toBuffer() };
}

export function pickFixtures(
  services: TestServices,
  fixtures: readonly PhotoFixture[],
): Promise<readonly PickedPhoto[]> {
  services.photoPicker.setNextPhotos(fixtures);
  return pickPhotos(services, null, 'library');
}

/** Adds `photoCount` photos through `addPhotos`, and returns all the animal's photos. */
export async function addTestPhotos(services: TestServices, animalId: string, photoCount = 1): Promise<AnimalPhoto[]> {
  const fixtures = await Promise.all(Array.from({ length: photoCount }, () => createPhotoFixture()));
  await addPhotos(services, UNMONITORED, animalId, await pickFixtures(services, fixtures));
  return listPhotos(services, animalId);
}

/** Returns the directory of each picked, staged or stored image file, sorted. */
export function listImageFileDirectories({ fileStore: { rootDirectory } }: TestServices): string[] {
  return [...readdirSync(rootDirectory, { recursive: true, withFileTypes: true })]
    .filter((entry) => entry.isFile() && /\/(picked|photos|thumbnails)$/.test(entry.parentPath))
    .map((entry) => relative(rootDirectory, entry.parentPath))
    .sort();
}

/** Opens a camera that never returns and leaves one pending photo, as when Android destroys the app. */
export async function interruptCamera(services: TestServices, animalId: string | null): Promise<void> {
  const photoPicker = { ...services.photoPicker, takePhoto: () => new Promise<never>(() => undefined) };
  void pickPhotos({ ...services, photoPicker }, animalId, 'camera');
  services.photoPicker.setNextPhotos([await createPhotoFixture()]);
}
