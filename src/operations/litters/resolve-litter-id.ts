import { selectLitter } from '../../database/litter-queries';
import type { Animal } from '../../domain/animals/animal';
import { canBelongToLitter } from '../../domain/breeding/litter';
import { requireRecord } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';

/** Returns the `litterId` that `storedAnimal` has once its dam is `damId`: null if that contradicts the litter. */
export async function resolveLitterId(
  session: DatabaseSession,
  storedAnimal: Animal,
  damId: string | null,
): Promise<string | null> {
  if (storedAnimal.litterId === null || storedAnimal.damId === damId) return storedAnimal.litterId;

  const litter = requireRecord(await selectLitter(session, storedAnimal.litterId));
  return canBelongToLitter({ damId }, litter) ? litter.id : null;
}
