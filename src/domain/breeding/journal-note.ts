import { type } from 'arktype';

import type { IsoDate, Timestamp } from '../dates/iso-date';
import { ValidationError } from '../failures/failure';
import { createRequiredTextSchema, MAX_NOTES_LENGTH, requiredIsoDateSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';

export interface JournalNoteFields {
  readonly planId: string;
  readonly noteDate: IsoDate;
  readonly text: string;
}

export interface JournalNote extends JournalNoteFields {
  readonly id: string;
  readonly createdAt: Timestamp;
}

const journalNoteFieldsSchema = type({
  '+': 'delete',
  planId: 'string',
  noteDate: requiredIsoDateSchema,
  text: createRequiredTextSchema(MAX_NOTES_LENGTH),
});

export function parseJournalNoteFields(input: JournalNoteFields, today: IsoDate): JournalNoteFields {
  const fields = parseInput(journalNoteFieldsSchema, input);
  if (fields.noteDate > today) throw new ValidationError({ field: 'noteDate', failure: { code: 'dateInFuture' } });
  return fields;
}
