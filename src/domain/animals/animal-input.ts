import { type } from 'arktype';

import type { IsoDate } from '../dates/iso-date';
import { isCertainlyAfter } from '../dates/partial-date';
import { assertNoIssues, type FieldIssue } from '../failures/failure';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NOTES_LENGTH,
  optionalPartialDateSchema,
} from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { type AnimalFields, type ParentRole, SEX_BY_PARENT_ROLE, SEXES } from './animal';

export const MAX_ANIMAL_TEXT_LENGTHS = {
  name: 80,
  breed: 80,
  color: 80,
  registrationNo: 40,
  notes: MAX_NOTES_LENGTH,
} as const;

const animalFieldsSchema = type({
  '+': 'delete',
  treeId: 'string',
  speciesId: 'string',
  name: createRequiredTextSchema(MAX_ANIMAL_TEXT_LENGTHS.name),
  sex: type.enumerated(...SEXES),
  breed: createOptionalTextSchema(MAX_ANIMAL_TEXT_LENGTHS.breed),
  color: createOptionalTextSchema(MAX_ANIMAL_TEXT_LENGTHS.color),
  birthDate: optionalPartialDateSchema,
  deathDate: optionalPartialDateSchema,
  isDeceased: 'boolean',
  isExternal: 'boolean',
  registrationNo: createOptionalTextSchema(MAX_ANIMAL_TEXT_LENGTHS.registrationNo),
  sireId: 'string | null',
  damId: 'string | null',
  notes: createOptionalTextSchema(MAX_ANIMAL_TEXT_LENGTHS.notes),
});

export function findLifeDateIssues(
  { birthDate, deathDate }: Pick<AnimalFields, 'birthDate' | 'deathDate'>,
  today: IsoDate,
): FieldIssue[] {
  if (birthDate && isCertainlyAfter(birthDate, today))
    return [{ field: 'birthDate', failure: { code: 'dateInFuture' } }];
  if (deathDate && isCertainlyAfter(deathDate, today))
    return [{ field: 'deathDate', failure: { code: 'dateInFuture' } }];
  if (birthDate && deathDate && isCertainlyAfter(birthDate, deathDate)) {
    return [{ field: 'deathDate', failure: { code: 'deathBeforeBirth', birthDate } }];
  }
  return [];
}

/** Normalizes `input` and checks the rules that involve no other record. */
export function parseAnimalFields(input: AnimalFields, today: IsoDate): AnimalFields {
  const fields = parseInput(animalFieldsSchema, input);
  assertNoIssues(findLifeDateIssues(fields, today));
  return { ...fields, isDeceased: fields.isDeceased || fields.deathDate !== null };
}

/** The values of an animal about which nothing has been entered. */
export const BLANK_ANIMAL_DETAILS = {
  name: '',
  sex: 'unknown',
  breed: null,
  color: null,
  birthDate: null,
  deathDate: null,
  isDeceased: false,
  isExternal: false,
  registrationNo: null,
} as const;

export function createBlankAnimalFields(treeId: string, speciesId: string): AnimalFields {
  return { ...BLANK_ANIMAL_DETAILS, treeId, speciesId, sireId: null, damId: null, notes: null };
}

/** Returns the defaults of a parent that is created from its offspring's form or pedigree. */
export function createBlankParentFields(
  child: Pick<AnimalFields, 'treeId' | 'speciesId'>,
  role: ParentRole,
): AnimalFields {
  return { ...createBlankAnimalFields(child.treeId, child.speciesId), sex: SEX_BY_PARENT_ROLE[role], isExternal: true };
}
