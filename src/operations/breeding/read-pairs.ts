import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import { selectLitter } from '../../database/litter-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { LitterSummary } from '../../domain/breeding/litter';
import type { Pair, PairIds } from '../../domain/breeding/pair';
import { requireRecord } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';

function getPair(animalsById: ReadonlyMap<string | null, AnimalSummary>, { damId, sireId }: PairIds): Pair {
  return { dam: animalsById.get(damId) ?? null, sire: animalsById.get(sireId) ?? null };
}

/** Adds the dam and the sire to each of `records`, in one query. */
export async function attachPairs<PairedRecord extends PairIds>(
  session: DatabaseSession,
  records: readonly PairedRecord[],
): Promise<(PairedRecord & Pair)[]> {
  const parentIds = records.flatMap(({ damId, sireId }) => [damId, sireId]);
  const animalsById = await selectAnimalSummariesById(session, parentIds);
  return records.map((record) => ({ ...record, ...getPair(animalsById, record) }));
}

/** Throws the `recordNotFound` failure if `damId` or `sireId` names a deleted animal. */
export async function readPair(session: DatabaseSession, { damId, sireId }: PairIds): Promise<Pair> {
  const animalsById = await selectAnimalSummariesById(session, [damId, sireId]);
  return {
    dam: damId === null ? null : requireRecord(animalsById.get(damId)),
    sire: sireId === null ? null : requireRecord(animalsById.get(sireId)),
  };
}

export async function readLitterSummary(session: DatabaseSession, litterId: string): Promise<LitterSummary> {
  const litter = requireRecord(await selectLitter(session, litterId));
  return { ...litter, ...(await readPair(session, litter)) };
}
