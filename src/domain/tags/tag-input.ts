import { type } from 'arktype';

import { createRequiredTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import type { Tag } from './tag';

export const MAX_TAG_NAME_LENGTH = 40;

export type TagFields = Omit<Tag, 'id'>;

const tagFieldsSchema = type({
  '+': 'delete',
  name: createRequiredTextSchema(MAX_TAG_NAME_LENGTH),
  color: /^#[\dA-Fa-f]{6}$/,
});

export function parseTagFields(input: TagFields): TagFields {
  return parseInput(tagFieldsSchema, input);
}
