import type { AnimalFields, AnimalSummary, ParentRole } from '../animals/animal';
import type { AnimalFilter } from '../animals/animal-filter';
import { findClosestCommonAncestors } from './closest-common-ancestor';
import { computeEquivalentGenerations } from './completeness';
import { computeGeneFractions, computeRelationships } from './gene-flow';
import { computeVariances } from './inbreeding';
import { isInformative } from './pairing';
import { listIndexes, type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/** The groups in display order. `unknown` holds the candidates for which too little is known to give a COI. */
export const MATE_GROUPS = ['own', 'external', 'unknown'] as const;
export type MateGroup = (typeof MATE_GROUPS)[number];

export interface Candidate {
  readonly index: number;
  /** True for an animal that is marked "Not mine" or has been sold. */
  readonly isKeptByOthers: boolean;
}

export interface RankedCandidate {
  readonly index: number;
  readonly group: MateGroup;
  /** The COI of the litter. */
  readonly coefficient: number;
  readonly equivalentGenerations: number;
  readonly closestCommonAncestorIndex: number;
}

/** A dead male can still sire a litter, by frozen semen. */
export function canBreed({ sex, isDeceased }: AnimalSummary): boolean {
  return !isDeceased || sex === 'male';
}

/** Selects the living animals of the other sex and the same species. Returns null if the sex of `animal` is unknown. */
export function getMateFilter({ treeId, speciesId, sex }: AnimalFields): AnimalFilter | null {
  if (sex === 'unknown') return null;
  return { treeId, speciesId, sexes: [sex === 'male' ? 'female' : 'male'], isDeceased: false };
}

export function assignParentRoles(animal: AnimalSummary, mate: AnimalSummary): Record<ParentRole, AnimalSummary> {
  return animal.sex === 'male' ? { sire: animal, dam: mate } : { sire: mate, dam: animal };
}

function compareCandidates(first: RankedCandidate, second: RankedCandidate): number {
  return first.coefficient - second.coefficient || second.equivalentGenerations - first.equivalentGenerations;
}

/**
 * Sorts `candidates` by the COI of their litter with `animalIndex`, using one relationship column for all of them.
 * At equal COI the more complete pedigree comes first, and then the order of `candidates` applies.
 */
export function rankCandidates(
  graph: ParentIndexes,
  animalIndex: number,
  candidates: readonly Candidate[],
): RankedCandidate[] {
  const geneFractions = computeGeneFractions(graph, animalIndex);
  const ancestry = listIndexes(graph, (index) => geneFractions[index] !== 0);
  const relationships = computeRelationships(graph, computeVariances(graph, ancestry), geneFractions);
  const closestCommonAncestors = findClosestCommonAncestors(graph, geneFractions);
  const equivalentGenerations = computeEquivalentGenerations(graph);

  const rankedCandidates = candidates.map(({ index, isKeptByOthers }): RankedCandidate => {
    const coefficient = (relationships[index] ?? 0) / 2;
    const ownershipGroup = isKeptByOthers ? 'external' : 'own';
    return {
      index,
      group: isInformative(graph, { sireIndex: animalIndex, damIndex: index }, coefficient)
        ? ownershipGroup
        : 'unknown',
      coefficient,
      equivalentGenerations: equivalentGenerations[index] ?? 0,
      closestCommonAncestorIndex: closestCommonAncestors[index] ?? UNKNOWN_INDEX,
    };
  });
  return rankedCandidates.sort(compareCandidates);
}
