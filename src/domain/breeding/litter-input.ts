import { type } from 'arktype';

import type { IsoDate } from '../dates/iso-date';
import { assertNoIssues, type FieldIssue, ValidationError } from '../failures/failure';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  MAX_NOTES_LENGTH,
  requiredIsoDateSchema,
} from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { type Litter, type LitterFields, MAX_LITTER_SIZE } from './litter';
import { pairFieldsDefinition } from './pair';
import type { Plan } from './plan';

type ParsedLitterFields = Omit<Litter, 'id' | 'planId'>;

const litterFieldsSchema = type({
  ...pairFieldsDefinition,
  birthDate: requiredIsoDateSchema,
  bornCount: createIntegerSchema(0, MAX_LITTER_SIZE),
  aliveCount: createIntegerSchema(0, MAX_LITTER_SIZE),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

function findLitterIssues({ birthDate, bornCount, aliveCount }: ParsedLitterFields, today: IsoDate): FieldIssue[] {
  const issues: FieldIssue[] = [];
  if (birthDate > today) issues.push({ field: 'birthDate', failure: { code: 'dateInFuture' } });
  if (aliveCount > bornCount) issues.push({ field: 'aliveCount', failure: { code: 'aliveExceedsBorn', bornCount } });
  return issues;
}

/** Normalizes `input` and checks the rules that involve no other record. */
export function parseLitterFields(input: LitterFields, today: IsoDate): ParsedLitterFields {
  const fields = parseInput(litterFieldsSchema, input);
  assertNoIssues(findLitterIssues(fields, today));
  return fields;
}

export function assertBornAfterMating({ birthDate }: Litter, { matingDate }: Plan): void {
  if (matingDate && birthDate < matingDate) {
    throw new ValidationError({ field: 'birthDate', failure: { code: 'birthBeforeMating', matingDate } });
  }
}

export function assertLitterCapacity({ bornCount }: Litter, animalCount: number): void {
  if (animalCount > bornCount) {
    throw new ValidationError({ field: 'bornCount', failure: { code: 'animalsExceedBorn', animalCount } });
  }
}
