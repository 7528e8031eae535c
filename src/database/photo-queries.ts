import { eq } from 'drizzle-orm';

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
