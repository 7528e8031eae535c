import type { AnimalSummary } from '../../domain/animals/animal';
import { findClosestCommonAncestors } from '../../domain/genetics/closest-common-ancestor';
import { type Completeness, measureCompleteness, SUMMARY_GENERATION_COUNT } from '../../domain/genetics/completeness';
import {
  computeOffspringCoefficient,
  findCommonAncestry,
  isInformative,
  type Pairing,
} from '../../domain/genetics/pairing';
import type { Services } from '../../services/services';
import { loadPairingGraph, loadSummaries } from './load-graph';

export interface Inbreeding {
  /** The COI over every recorded generation, in [0, 1], or null if too little is known. */
  readonly coefficient: number | null;
  readonly completeness: Completeness;
  readonly closestCommonAncestor: AnimalSummary | null;
}

/** Returns the inbreeding of the offspring of `pairing`. An animal, a plan and a litter each are a `Pairing`. */
export function getInbreeding(services: Services, pairing: Pairing): Promise<Inbreeding> {
  return services.database.runQuery(async (session) => {
    const { graph, parents } = await loadPairingGraph(session, pairing);
    const commonAncestry = findCommonAncestry(graph, parents);
    const coefficient = computeOffspringCoefficient(graph, commonAncestry);
    const ancestorIndex = findClosestCommonAncestors(graph, commonAncestry.sireGeneFractions)[parents.damIndex] ?? 0;
    const summaries = await loadSummaries(session, graph, [ancestorIndex]);
    return {
      coefficient: isInformative(graph, parents, coefficient) ? coefficient : null,
      completeness: measureCompleteness(graph, parents, SUMMARY_GENERATION_COUNT),
      closestCommonAncestor: summaries.get(ancestorIndex) ?? null,
    };
  });
}
