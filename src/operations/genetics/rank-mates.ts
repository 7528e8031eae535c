import { type Rowid, selectAncestry, selectCandidates, selectRowid } from '../../database/lineage-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { requireRecord } from '../../domain/failures/failure';
import { type CloseRelation, findCloseRelation } from '../../domain/genetics/close-relation';
import { measureCompleteness, SUMMARY_GENERATION_COUNT } from '../../domain/genetics/completeness';
import { MATE_GROUPS, type MateGroup, rankCandidates, type RankedCandidate } from '../../domain/genetics/mate-ranking';
import { buildPedigreeGraph, getIndex, type PedigreeGraph } from '../../domain/genetics/pedigree-graph';
import { getSectionLimit, type ListSection, type SectionLimits } from '../../domain/genetics/section-limits';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import type { Inbreeding } from './get-inbreeding';
import { loadSummaries } from './load-graph';

/** A candidate, with the inbreeding of the litter that it would produce. */
export interface Mate extends Inbreeding {
  readonly animal: AnimalSummary;
  readonly group: MateGroup;
  /** What the candidate is to the animal that needs a mate. */
  readonly relation: CloseRelation | null;
}

export type MateSection = ListSection<MateGroup, Mate>;

async function loadMates(
  session: DatabaseSession,
  graph: PedigreeGraph<Rowid>,
  animalIndex: number,
  candidates: readonly RankedCandidate[],
): Promise<Mate[]> {
  const indexes = candidates.flatMap(({ index, closestCommonAncestorIndex }) => [index, closestCommonAncestorIndex]);
  const summaries = await loadSummaries(session, graph, indexes);
  return candidates.map(({ index, group, coefficient, closestCommonAncestorIndex }) => ({
    animal: requireRecord(summaries.get(index)),
    group,
    relation: findCloseRelation(graph, animalIndex, index),
    coefficient: group === 'unknown' ? null : coefficient,
    completeness: measureCompleteness(graph, { sireIndex: animalIndex, damIndex: index }, SUMMARY_GENERATION_COUNT),
    closestCommonAncestor: summaries.get(closestCommonAncestorIndex) ?? null,
  }));
}

/** Ranks all animals that match `filter` as mates of `animalId`, and returns the first rows of each non-empty group. */
export function rankMates(
  services: Services,
  animalId: string,
  filter: AnimalFilter,
  limits: SectionLimits = {},
): Promise<MateSection[]> {
  return services.database.runQuery(async (session) => {
    const animalRowid = requireRecord(await selectRowid(session, animalId));
    const candidateRows = await selectCandidates(session, filter);
    const graph = buildPedigreeGraph(
      await selectAncestry(session, [animalRowid, ...candidateRows.map(({ rowid }) => rowid)]),
    );
    const animalIndex = getIndex(graph, animalRowid);
    const candidates = candidateRows.map(({ rowid, isKeptByOthers }) => ({
      index: getIndex(graph, rowid),
      isKeptByOthers: isKeptByOthers === 1,
    }));
    const ranking = rankCandidates(graph, animalIndex, candidates);

    const sections: MateSection[] = [];
    for (const key of MATE_GROUPS) {
      const members = ranking.filter(({ group }) => group === key);
      const rows = await loadMates(session, graph, animalIndex, members.slice(0, getSectionLimit(limits, key)));
      if (rows.length > 0) sections.push({ key, rows, totalCount: members.length });
    }
    return sections;
  });
}
