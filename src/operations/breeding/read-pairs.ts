import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import { selectLitter } from '../../database/litter-queries';
import type { Litter } from '../../domain/breeding/litter';
import type { Pair, PairIds, PairPreview } from '../../domain/breeding/pair';
import { requireRecord } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';

/** Adds the dam and the sire to each of `records`, in one query. */
export async function attachPairs<PairedRecord extends PairIds>(
  session: DatabaseSession,
  records: readonly PairedRecord[],
): Promise<(PairedRecord & PairPreview)[]> {
  const parentIds = records.flatMap(({ damId, sireId }) => [damId, sireId]);
  const parentsById = await selectAnimalSummariesById(session, parentIds);
  return records.map((record) => ({
    ...record,
    dam: parentsById.get(record.damId) ?? null,
    sire: parentsById.get(record.sireId) ?? null,
  }));
}

/** Throws the `recordNotFound` failure if `damId` or `sireId` names a deleted animal. */
export async function readPair(session: DatabaseSession, { damId, sireId }: PairIds): Promise<Pair> {
  const animalsById = await selectAnimalSummariesById(session, [damId, sireId]);
  return {
    dam: damId === null ? null : requireRecord(animalsById.get(damId)),
    sire: sireId === null ? null : requireRecord(animalsById.get(sireId)),
  };
}

export async function readLitterWithPair(session: DatabaseSession, litterId: string): Promise<Litter & Pair> {
  const litter = requireRecord(await selectLitter(session, litterId));
  return { ...litter, ...(await readPair(session, litter)) };
}
