import { and, eq, isNull, max, sql } from 'drizzle-orm';

import type { AnimalPhoto, Photo } from '../domain/photos/photo';
import type { DatabaseSession } from '../services/database';
import { animals, photos } from './schema';

export async function selectAnimalPhotoFileNames(session: DatabaseSession, animalId: string): Promise<string[]> {
  const rows = await session.select({ fileName: photos.fileName }).from(photos).where(eq(photos.animalId, animalId));
  return rows.map((row) => row.fileName);
}

export async function selectTreePhotoFileNames(session: DatabaseSession, treeId: string): Promise<string[]> {
  const rows = await session
    .select({ fileName: photos.fileName })
    .from(photos)
    .innerJoin(animals, eq(animals.id, photos.animalId))
    .where(eq(animals.treeId, treeId));
  return rows.map((row) => row.fileName);
}

export function selectPhoto(session: DatabaseSession, photoId: string): Promise<Photo | undefined> {
  return session.select().from(photos).where(eq(photos.id, photoId)).get();
}

export async function selectAnimalPhotos(session: DatabaseSession, animalId: string): Promise<AnimalPhoto[]> {
  const rows = await session
    .select({ photo: photos, primaryPhotoId: animals.primaryPhotoId })
    .from(photos)
    .innerJoin(animals, eq(animals.id, photos.animalId))
    .where(eq(photos.animalId, animalId))
    .orderBy(photos.sortOrder);
  return rows.map(({ photo, primaryPhotoId }) => ({ ...photo, isPrimary: photo.id === primaryPhotoId }));
}

export async function selectNextPhotoSortOrder(session: DatabaseSession, animalId: string): Promise<number> {
  const [row] = await session
    .select({ sortOrder: max(photos.sortOrder) })
    .from(photos)
    .where(eq(photos.animalId, animalId));
  return (row?.sortOrder ?? -1) + 1;
}

export async function insertPhoto(transaction: DatabaseSession, photo: Photo): Promise<void> {
  await transaction.insert(photos).values(photo);
}

export async function updatePhotoSortOrder(
  transaction: DatabaseSession,
  photoId: string,
  sortOrder: number,
): Promise<void> {
  await transaction.update(photos).set({ sortOrder }).where(eq(photos.id, photoId));
}

export async function updatePrimaryPhoto(transaction: DatabaseSession, photo: Photo): Promise<void> {
  await transaction.update(animals).set({ primaryPhotoId: photo.id }).where(eq(animals.id, photo.animalId));
}

/** Makes the animal's first photo its primary photo, unless it has one. */
export async function ensurePrimaryPhoto(transaction: DatabaseSession, animalId: string): Promise<void> {
  const firstPhotoId = transaction
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.animalId, animalId))
    .orderBy(photos.sortOrder)
    .limit(1);
  await transaction
    .update(animals)
    .set({ primaryPhotoId: sql`${firstPhotoId}` })
    .where(and(eq(animals.id, animalId), isNull(animals.primaryPhotoId)));
}

export async function deletePhotoRow(transaction: DatabaseSession, photoId: string): Promise<void> {
  await transaction.delete(photos).where(eq(photos.id, photoId));
}
