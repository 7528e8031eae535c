/** Textbook matings between otherwise unrelated animals, by ascending COI. */
const REFERENCE_MATINGS = ['secondCousins', 'firstCousins', 'halfSiblings', 'fullSiblings'] as const;
export type ReferenceMating = (typeof REFERENCE_MATINGS)[number];

export const REFERENCE_COEFFICIENTS: Readonly<Record<ReferenceMating, number>> = {
  secondCousins: 1 / 64,
  firstCousins: 1 / 16,
  halfSiblings: 1 / 8,
  fullSiblings: 1 / 4,
};

export type InbreedingLevel = 'unknown' | 'low' | 'moderate' | 'high';

export function getInbreedingLevel(coefficient: number | null): InbreedingLevel {
  if (coefficient === null) return 'unknown';
  if (coefficient < REFERENCE_COEFFICIENTS.firstCousins) return 'low';
  return coefficient < REFERENCE_COEFFICIENTS.fullSiblings ? 'moderate' : 'high';
}

/** Returns `coefficient` as a percentage at the displayed precision of one decimal. */
export function toRoundedPercent(coefficient: number): number {
  return Math.round(coefficient * 1000) / 10;
}

export interface ReferenceComparison {
  readonly mating: ReferenceMating;
  readonly order: 'below' | 'equal' | 'above';
}

/** Compares `coefficient` with the nearest reference mating, at the displayed precision. */
export function compareWithReference(coefficient: number): ReferenceComparison {
  function getDistance(mating: ReferenceMating): number {
    return Math.abs(coefficient - REFERENCE_COEFFICIENTS[mating]);
  }

  const mating = REFERENCE_MATINGS.reduce((nearest, other) =>
    getDistance(other) < getDistance(nearest) ? other : nearest,
  );
  const difference = toRoundedPercent(coefficient) - toRoundedPercent(REFERENCE_COEFFICIENTS[mating]);
  if (difference === 0) return { mating, order: 'equal' };
  return { mating, order: difference < 0 ? 'below' : 'above' };
}
