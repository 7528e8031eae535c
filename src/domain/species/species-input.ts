import { type } from 'arktype';

import { createIntegerSchema, createRequiredTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';

export const MAX_SPECIES_NAME_LENGTH = 60;
export const MAX_GESTATION_DAYS = 400;

export interface SpeciesFields {
  readonly name: string;
  readonly gestationDays: number | null;
}

const nameDefinition = { '+': 'delete', name: createRequiredTextSchema(MAX_SPECIES_NAME_LENGTH) } as const;
const speciesNameSchema = type(nameDefinition);
const speciesFieldsSchema = type({ ...nameDefinition, gestationDays: createIntegerSchema(1, MAX_GESTATION_DAYS) });

export function parseSpeciesFields(input: SpeciesFields): SpeciesFields {
  if (input.gestationDays === null) return { ...parseInput(speciesNameSchema, input), gestationDays: null };
  return parseInput(speciesFieldsSchema, input);
}
