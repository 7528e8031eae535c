import type { AnimalSummary } from '../../domain/animals/animal';
import { requireRecord } from '../../domain/failures/failure';
import {
  type Completeness,
  computeEquivalentGenerations,
  getOffspringEquivalentGenerations,
  measureCompleteness,
  measureKnownFractions,
  SUMMARY_GENERATION_COUNT,
} from '../../domain/genetics/completeness';
import { computeContributions } from '../../domain/genetics/contributions';
import { limitGenerations } from '../../domain/genetics/generation-limit';
import {
  computeOffspringCoefficient,
  findCommonAncestry,
  isInformative,
  type Pairing,
} from '../../domain/genetics/pairing';
import { getSectionLimit, type ListSection, type SectionLimits } from '../../domain/genetics/section-limits';
import type { Services } from '../../services/services';
import type { Inbreeding } from './get-inbreeding';
import { loadPairingGraph, loadSummaries, type PairingGraph } from './load-graph';

const CLUB_GENERATION_COUNTS = [5, 10];
const CHARTED_GENERATION_COUNT = 10;

export interface AncestorContribution {
  readonly ancestor: AnimalSummary;
  /** The part of the COI that is due to `ancestor`. */
  readonly coefficient: number;
}

/** The figures for a pedigree that `limitGenerations` has cut at `generationCount`. */
export interface LimitedInbreeding extends Completeness {
  readonly coefficient: number;
}

export interface InbreedingDetail extends Pick<Inbreeding, 'coefficient' | 'completeness'> {
  readonly sire: AnimalSummary | null;
  readonly dam: AnimalSummary | null;
  /** In descending order. */
  readonly contributions: ListSection<'contributions', AncestorContribution>;
  readonly clubFigures: readonly LimitedInbreeding[];
  /** The fraction of filled positions in each of the nearest generations. */
  readonly knownFractions: readonly number[];
  readonly equivalentGenerations: number;
  /** The number of different ancestors in all generations. */
  readonly ancestorCount: number;
}

function computeLimitedInbreeding({ graph, parents }: PairingGraph, generationCount: number): LimitedInbreeding {
  const limitedGraph = limitGenerations(graph, parents, generationCount);
  const coefficient = computeOffspringCoefficient(limitedGraph, findCommonAncestry(limitedGraph, parents));
  return { coefficient, ...measureCompleteness(graph, parents, generationCount) };
}

/** Explains the inbreeding of the offspring of `pairing`. */
export function getInbreedingDetail(
  services: Services,
  pairing: Pairing,
  limits: SectionLimits = {},
): Promise<InbreedingDetail> {
  return services.database.runQuery(async (session) => {
    const { graph, parents } = await loadPairingGraph(session, pairing);
    const contributions = computeContributions(graph, findCommonAncestry(graph, parents));
    const totalCoefficient = contributions.reduce((sum, { coefficient }) => sum + coefficient, 0);
    const largestContributions = contributions.slice(0, getSectionLimit(limits, 'contributions'));
    const ancestorIndexes = largestContributions.map(({ ancestorIndex }) => ancestorIndex);
    const summaries = await loadSummaries(session, graph, [parents.sireIndex, parents.damIndex, ...ancestorIndexes]);
    const rows = largestContributions.map(({ ancestorIndex, coefficient }) => ({
      ancestor: requireRecord(summaries.get(ancestorIndex)),
      coefficient,
    }));

    return {
      coefficient: isInformative(graph, parents, totalCoefficient) ? totalCoefficient : null,
      completeness: measureCompleteness(graph, parents, SUMMARY_GENERATION_COUNT),
      sire: summaries.get(parents.sireIndex) ?? null,
      dam: summaries.get(parents.damIndex) ?? null,
      contributions: { key: 'contributions', rows, totalCount: contributions.length },
      clubFigures: CLUB_GENERATION_COUNTS.map((count) => computeLimitedInbreeding({ graph, parents }, count)),
      knownFractions: measureKnownFractions(graph, parents, CHARTED_GENERATION_COUNT),
      equivalentGenerations: getOffspringEquivalentGenerations(computeEquivalentGenerations(graph), parents),
      ancestorCount: graph.ids.length - 1,
    };
  });
}
