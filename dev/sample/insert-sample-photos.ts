import { toByteArray } from 'base64-js';
import { eq } from 'drizzle-orm';

import { animals, photos } from '../../src/database/schema';
import { getPhotoPath, getThumbnailPath } from '../../src/operations/photos/photo-paths';
import type { DatabaseSession } from '../../src/services/database';
import type { Services } from '../../src/services/services';
import { PICTURE_NAMES_BY_ANIMAL_KEY } from './data/photos';
import pictures from './pictures.json';
import { toSampleId } from './sample-tree';

const SAMPLE_PHOTOS = Object.entries(PICTURE_NAMES_BY_ANIMAL_KEY).flatMap(([animalKey, pictureNames]) =>
  pictureNames.map((pictureName, sortOrder) => {
    const id = toSampleId(`${animalKey}-photo-${sortOrder}`);
    const picture = pictures[pictureName];
    const dimensions = { width: picture.size, height: picture.size };
    return { picture, row: { id, animalId: toSampleId(animalKey), fileName: `${id}.jpg`, sortOrder, ...dimensions } };
  }),
);

/** Writes separate files for each photo row, because deleting a photo deletes its files. */
export async function writeSamplePhotoFiles({ database, fileStore }: Services): Promise<void> {
  const dataDirectory = database.getDataDirectory();
  await Promise.all(
    SAMPLE_PHOTOS.flatMap(({ picture, row }) => [
      fileStore.writeBytes(getPhotoPath(dataDirectory, row.fileName), toByteArray(picture.photo)),
      fileStore.writeBytes(getThumbnailPath(dataDirectory, row.fileName), toByteArray(picture.thumbnail)),
    ]),
  );
}

export async function insertSamplePhotos(transaction: DatabaseSession): Promise<void> {
  const rows = SAMPLE_PHOTOS.map(({ row }) => row);
  await transaction.insert(photos).values(rows);
  for (const { id, animalId } of rows.filter((row) => row.sortOrder === 0)) {
    await transaction.update(animals).set({ primaryPhotoId: id }).where(eq(animals.id, animalId));
  }
}
