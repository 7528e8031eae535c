import { computeGeneFractions } from './gene-flow';
import { computeVariances } from './inbreeding';
import { isFounder, listIndexes, type ParentIndexes, type ParentPair } from './pedigree-graph';

/** The parents of an animal, a litter or a planned litter. Null is an unknown parent. */
export interface Pairing {
  readonly sireId: string | null;
  readonly damId: string | null;
}

export interface CompletePairing extends Pairing {
  readonly sireId: string;
  readonly damId: string;
}

export interface CommonAncestry extends ParentPair {
  /** The animals on both sides of the offspring's pedigree, with parents before their offspring. */
  readonly commonAncestors: readonly number[];
  readonly sireGeneFractions: Float64Array;
  readonly damGeneFractions: Float64Array;
}

export function findCommonAncestry(graph: ParentIndexes, parents: ParentPair): CommonAncestry {
  const sireGeneFractions = computeGeneFractions(graph, parents.sireIndex);
  const damGeneFractions = computeGeneFractions(graph, parents.damIndex);
  const commonAncestors = listIndexes(
    graph,
    (index) => sireGeneFractions[index] !== 0 && damGeneFractions[index] !== 0,
  );
  return { ...parents, commonAncestors, sireGeneFractions, damGeneFractions };
}

/** The COI of the offspring is half the relationship of its parents, to which only common ancestors add a term. */
export function computeOffspringCoefficient(graph: ParentIndexes, commonAncestry: CommonAncestry): number {
  const { commonAncestors, sireGeneFractions, damGeneFractions } = commonAncestry;
  const variances = computeVariances(graph, commonAncestors);
  const relationship = commonAncestors.reduce(
    (sum, index) => sum + (sireGeneFractions[index] ?? 0) * (damGeneFractions[index] ?? 0) * (variances[index] ?? 0),
    0,
  );
  return relationship / 2;
}

/**
 * Returns whether `coefficient` says anything about the pairing. A COI of 0 does not if a parent is unknown or has no
 * recorded parents, because that side of the pedigree is empty.
 */
export function isInformative(graph: ParentIndexes, { sireIndex, damIndex }: ParentPair, coefficient: number): boolean {
  return coefficient > 0 || !(isFounder(graph, sireIndex) || isFounder(graph, damIndex));
}

export function hasKnownParent({ sireId, damId }: Pairing): boolean {
  return sireId !== null || damId !== null;
}
