/**
 * Splits a COI into the terms of Wright's formula, F = Σ (½)^(n + n′ + 1) · (1 + F_A), summed for each common ancestor
 * A, without listing the paths.
 *
 * Wright, S. (1922). Coefficients of inbreeding and relationship. The American Naturalist 56, 330–338.
 */
import { traceAncestry } from './gene-flow';
import type { PairingAnalysis } from './pairing';
import type { ParentIndexes } from './pedigree-graph';

export interface Contribution {
  readonly ancestorIndex: number;
  /** The part of the COI that is due to this ancestor. */
  readonly coefficient: number;
}

/** A path weight below this fraction of its initial value is the rounding error of an exact 0. */
const RELATIVE_TOLERANCE = 1e-12;

/**
 * Returns the contributions in descending order. They sum to the COI. An ancestor that is on both sides only through
 * one younger common ancestor contributes nothing and is omitted.
 */
export function computeContributions(graph: ParentIndexes, analysis: PairingAnalysis): Contribution[] {
  const { commonAncestors, variances, sireGeneFractions, damGeneFractions } = analysis;
  const contributions: Contribution[] = [];
  /** For each ancestor, the weight of the pairs of paths that meet at a younger ancestor before they reach it. */
  const overlapWeights = new Float64Array(graph.sireIndexes.length);
  const geneFractions = new Float64Array(graph.sireIndexes.length);

  for (const ancestorIndex of [...commonAncestors].reverse()) {
    const totalWeight = (sireGeneFractions[ancestorIndex] ?? 0) * (damGeneFractions[ancestorIndex] ?? 0);
    const pathWeight = totalWeight - (overlapWeights[ancestorIndex] ?? 0);
    if (pathWeight <= totalWeight * RELATIVE_TOLERANCE) continue;

    const ancestry = traceAncestry(graph, ancestorIndex, [], geneFractions);
    /** The relationship of the ancestor to itself, which is 1 + F_A. */
    let selfRelationship = 0;
    for (let position = 0; position < ancestry.length; position++) {
      const index = ancestry[position] ?? 0;
      const fraction = geneFractions[index] ?? 0;
      const squaredFraction = fraction * fraction;
      selfRelationship += squaredFraction * (variances[index] ?? 0);
      overlapWeights[index] = (overlapWeights[index] ?? 0) + pathWeight * squaredFraction;
    }
    contributions.push({ ancestorIndex, coefficient: (pathWeight * selfRelationship) / 2 });
  }
  return contributions.sort((first, second) => second.coefficient - first.coefficient);
}
