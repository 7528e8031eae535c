import { type } from 'arktype';

import { createOptionalTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import type { BreederProfile } from './settings';

export type BreederProfileFields = Omit<BreederProfile, 'logoFileName'>;

/** The certificate's header has room for all four fields at these lengths. */
const MAX_BREEDER_TEXT_LENGTHS = {
  kennelName: 60,
  breederName: 60,
  breederAddress: 120,
  breederContact: 120,
} as const;

const breederProfileSchema = type({
  '+': 'delete',
  kennelName: createOptionalTextSchema(MAX_BREEDER_TEXT_LENGTHS.kennelName),
  breederName: createOptionalTextSchema(MAX_BREEDER_TEXT_LENGTHS.breederName),
  breederAddress: createOptionalTextSchema(MAX_BREEDER_TEXT_LENGTHS.breederAddress),
  breederContact: createOptionalTextSchema(MAX_BREEDER_TEXT_LENGTHS.breederContact),
});

export function parseBreederProfileFields(input: BreederProfileFields): BreederProfileFields {
  return parseInput(breederProfileSchema, input);
}
