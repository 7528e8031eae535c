import { and, asc, desc, eq, inArray, lt, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { Litter, LitterTotals } from '../domain/breeding/litter';
import type { IsoDate } from '../domain/dates/iso-date';
import { requireRecord } from '../domain/failures/failure';
import type { PageRange } from '../domain/page-range';
import type { DatabaseSession } from '../services/database';
import { selectAnimalSummaries } from './animal-summary-queries';
import { hasParent } from './pairing-queries';
import { animals, litters } from './schema';
import { toIdSubquery } from './sql-fragments';

const NEWEST_FIRST = [desc(litters.birthDate), asc(litters.id)];

export function selectLitter(session: DatabaseSession, litterId: string): Promise<Litter | undefined> {
  return session.select().from(litters).where(eq(litters.id, litterId)).get();
}

export function selectLittersById(session: DatabaseSession, litterIds: readonly string[]): Promise<Litter[]> {
  return session
    .select()
    .from(litters)
    .where(inArray(litters.id, toIdSubquery(litterIds)))
    .all();
}

export function selectTreeLitters(
  session: DatabaseSession,
  treeId: string,
  { offset, limit }: PageRange,
): Promise<Litter[]> {
  return session
    .select()
    .from(litters)
    .where(eq(litters.treeId, treeId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all();
}

export function selectParentLitters(session: DatabaseSession, parentId: string, limit: number): Promise<Litter[]> {
  return session
    .select()
    .from(litters)
    .where(hasParent(litters, parentId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

export async function selectLitterTotals(session: DatabaseSession, parentId: string): Promise<LitterTotals> {
  const totals = await session
    .select({
      litterCount: sql<number>`count(*)`,
      bornCount: sql<number>`total(${litters.bornCount})`,
      aliveCount: sql<number>`total(${litters.aliveCount})`,
    })
    .from(litters)
    .where(hasParent(litters, parentId))
    .get();
  return requireRecord(totals);
}

export async function countLittersBefore(session: DatabaseSession, damId: string, birthDate: IsoDate): Promise<number> {
  return session.$count(litters, and(eq(litters.damId, damId), lt(litters.birthDate, birthDate)));
}

export async function upsertLitter(transaction: DatabaseSession, { id, ...columns }: Litter): Promise<void> {
  await transaction
    .insert(litters)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: litters.id, set: columns });
}

/** Foreign keys delete the litter's completions and clear the `litterId` of its animals. */
export async function deleteLitterRow(transaction: DatabaseSession, litterId: string): Promise<void> {
  await transaction.delete(litters).where(eq(litters.id, litterId));
}

export function selectLitterAnimals(session: DatabaseSession, litterId: string): Promise<AnimalSummary[]> {
  return selectAnimalSummaries(session, { condition: eq(animals.litterId, litterId), order: [asc(animals.sortKey)] });
}

/** Returns the offspring of `damId` that were born on `birthDate` and belong to no litter. */
export async function selectUnlinkedOffspring(
  session: DatabaseSession,
  damId: string,
  birthDate: IsoDate,
): Promise<AnimalSummary[]> {
  // The unary plus keeps SQLite from choosing the `litter_id` index, in which most rows are null.
  const hasNoLitter = sql`+${animals.litterId} IS NULL`;
  return selectAnimalSummaries(session, {
    condition: and(eq(animals.damId, damId), eq(animals.birthDate, birthDate), hasNoLitter),
  });
}

export async function updateLitterLinks(
  transaction: DatabaseSession,
  animalIds: readonly string[],
  litterId: string | null,
): Promise<void> {
  await transaction
    .update(animals)
    .set({ litterId })
    .where(inArray(animals.id, toIdSubquery(animalIds)));
}
