import { type } from 'arktype';

import { type Sex, SEXES } from '../animals/animal';
import { MAX_ANIMAL_TEXT_LENGTHS } from '../animals/animal-input';
import { toSearchKey } from '../text/search-key';
import { createOptionalTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { MAX_LITTER_SIZE } from './litter';

/** What the keeper enters for one animal of a litter. A blank `name` selects the suggested name. */
export interface OffspringFields {
  readonly name: string;
  readonly sex: Sex;
}

const LITTER_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const offspringSchema = type({
  offspring: type({
    name: createOptionalTextSchema(MAX_ANIMAL_TEXT_LENGTHS.name),
    sex: type.enumerated(...SEXES),
  }).array(),
});

/** Turns blank names into null. An issue has a field such as `offspring.2.name`. */
export function parseOffspring(offspring: readonly OffspringFields[]): { name: string | null; sex: Sex }[] {
  return parseInput(offspringSchema, { offspring }).offspring;
}

/** Returns A for `litterIndex` 0, Z for 25 and AA for 26. */
function getLitterCode(litterIndex: number): string {
  const cycleCount = Math.floor(litterIndex / LITTER_LETTERS.length);
  const prefix = cycleCount === 0 ? '' : getLitterCode(cycleCount - 1);
  return prefix + LITTER_LETTERS.charAt(litterIndex % LITTER_LETTERS.length);
}

/**
 * Returns unused names for a full litter: "Clover C1", "Clover C2" and so on for Clover's third litter, whose
 * `litterIndex` is 2. The numbers continue after the litter's `existingNames`.
 */
export function suggestOffspringNames(
  damName: string,
  litterIndex: number,
  existingNames: readonly string[],
): string[] {
  const names = Array.from({ length: MAX_LITTER_SIZE }, (_value, index) => {
    const suffix = ` ${getLitterCode(litterIndex)}${existingNames.length + index + 1}`;
    return (damName.slice(0, MAX_ANIMAL_TEXT_LENGTHS.name - suffix.length) + suffix).trim();
  });
  return names.filter((name) => !existingNames.includes(name));
}

/** Returns the parents' breed, or their cross if they differ. A cross that exceeds the field's length gives null. */
export function getOffspringBreed(damBreed: string | null, sireBreed: string | null): string | null {
  if (damBreed === null || sireBreed === null) return damBreed ?? sireBreed;
  if (toSearchKey(damBreed) === toSearchKey(sireBreed)) return damBreed;

  const crossBreed = `${damBreed} × ${sireBreed}`;
  return crossBreed.length <= MAX_ANIMAL_TEXT_LENGTHS.breed ? crossBreed : null;
}
