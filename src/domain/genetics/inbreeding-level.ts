/** The COI of the offspring of textbook matings between otherwise unrelated animals. */
export const REFERENCE_COEFFICIENTS = {
  secondCousins: 1 / 64,
  firstCousins: 1 / 16,
  halfSiblings: 1 / 8,
  fullSiblings: 1 / 4,
} as const;

export type InbreedingLevel = 'unknown' | 'low' | 'moderate' | 'high';

export function getInbreedingLevel(coefficient: number | null): InbreedingLevel {
  if (coefficient === null) return 'unknown';
  if (coefficient < REFERENCE_COEFFICIENTS.firstCousins) return 'low';
  return coefficient < REFERENCE_COEFFICIENTS.fullSiblings ? 'moderate' : 'high';
}
