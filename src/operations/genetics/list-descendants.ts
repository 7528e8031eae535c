import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import {
  type Rowid,
  selectOffspringRowids,
  selectRowid,
  selectSummariesByRowid,
  selectYoungestRowids,
} from '../../database/lineage-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import { requireRecord } from '../../domain/failures/failure';
import { getSectionLimit, type ListSection, type SectionLimits } from '../../domain/genetics/section-limits';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

export interface Descendant {
  readonly animal: AnimalSummary;
  readonly sire: AnimalSummary | null;
  readonly dam: AnimalSummary | null;
}

/** The key is the generation: 1 for offspring, 2 for their offspring, and so on. */
export type DescendantGeneration = ListSection<number, Descendant>;

/** A breadth-first search, with one query for each generation. */
async function findGenerations(session: DatabaseSession, animalRowid: Rowid): Promise<Rowid[][]> {
  const visitedRowids = new Set<Rowid>();
  const generations: Rowid[][] = [];
  let parentRowids = [animalRowid];
  while (parentRowids.length > 0) {
    const offspringRowids = await selectOffspringRowids(session, parentRowids);
    parentRowids = [...new Set(offspringRowids)].filter((rowid) => !visitedRowids.has(rowid));
    for (const rowid of parentRowids) visitedRowids.add(rowid);
    if (parentRowids.length > 0) generations.push(parentRowids);
  }
  return generations;
}

async function loadDescendants(
  session: DatabaseSession,
  generations: readonly ListSection<number, Rowid>[],
): Promise<DescendantGeneration[]> {
  const rowids = generations.flatMap(({ rows }) => rows);
  const animals = await selectSummariesByRowid(session, rowids);
  const parentIds = [...animals.values()].flatMap(({ sireId, damId }) => [sireId, damId]);
  const parents = await selectAnimalSummariesById(session, parentIds);

  function getDescendant(rowid: Rowid): Descendant {
    const animal = requireRecord(animals.get(rowid));
    return { animal, sire: parents.get(animal.sireId) ?? null, dam: parents.get(animal.damId) ?? null };
  }

  return generations.map((generation) => ({ ...generation, rows: generation.rows.map(getDescendant) }));
}

/**
 * Returns every generation that descends from `animalId`, each with its youngest animals first. An animal that
 * descends by several lines belongs to the nearest of its generations.
 */
export function listDescendants(
  services: Services,
  animalId: string,
  limits: SectionLimits = {},
): Promise<DescendantGeneration[]> {
  return services.database.runQuery(async (session) => {
    const animalRowid = requireRecord(await selectRowid(session, animalId));
    const generations: ListSection<number, Rowid>[] = [];
    for (const rowids of await findGenerations(session, animalRowid)) {
      const key = generations.length + 1;
      const rows = await selectYoungestRowids(session, rowids, getSectionLimit(limits, key));
      generations.push({ key, rows, totalCount: rowids.length });
    }
    return loadDescendants(session, generations);
  });
}
