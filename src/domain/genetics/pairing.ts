import { computeGeneFractions } from './gene-flow';
import { computeVariances } from './inbreeding';
import { isFounder, type ParentIndexes, type ParentPair } from './pedigree-graph';

/** The parents of an animal, a litter or a planned litter. Null is an unknown parent. */
export interface Pairing {
  readonly sireId: string | null;
  readonly damId: string | null;
}

export interface CompletePairing extends Pairing {
  readonly sireId: string;
  readonly damId: string;
}

export interface PairingAnalysis {
  /** The COI of the offspring. */
  readonly coefficient: number;
  /** The animals on both sides of the offspring's pedigree, with parents before their offspring. */
  readonly commonAncestors: readonly number[];
  /** The Mendelian sampling variance of each common ancestor, by index. */
  readonly variances: Float64Array;
  readonly sireGeneFractions: Float64Array;
  readonly damGeneFractions: Float64Array;
}

/** The COI of the offspring is half the relationship of its parents, to which only common ancestors add a term. */
export function analyzePairing(graph: ParentIndexes, { sireIndex, damIndex }: ParentPair): PairingAnalysis {
  const sireGeneFractions = computeGeneFractions(graph, sireIndex);
  const damGeneFractions = computeGeneFractions(graph, damIndex);
  const commonAncestors = [...sireGeneFractions.keys()].filter(
    (index) => sireGeneFractions[index] !== 0 && damGeneFractions[index] !== 0,
  );
  const variances = computeVariances(graph, commonAncestors);

  let relationship = 0;
  for (const index of commonAncestors) {
    relationship += (sireGeneFractions[index] ?? 0) * (damGeneFractions[index] ?? 0) * (variances[index] ?? 0);
  }
  return { coefficient: relationship / 2, commonAncestors, variances, sireGeneFractions, damGeneFractions };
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
