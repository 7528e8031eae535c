import { type } from 'arktype';

import { assertNoIssues, type FieldIssue } from '../failures/failure';
import { createOptionalTextSchema, createRequiredTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { CUSTOM_FIELD_TYPES, type CustomField } from './custom-field';

export const MAX_CUSTOM_FIELD_TEXT_LENGTHS = { label: 40, unit: 12, choice: 60 } as const;
export const MAX_CHOICE_COUNT = 50;

export type CustomFieldDefinition = Omit<CustomField, 'id' | 'speciesId' | 'sortOrder'>;

export interface ChoiceInput {
  readonly text: string;
  /** The text before this edit, so that a renamed choice keeps its values. Null for a new choice. */
  readonly storedText: string | null;
}

export interface CustomFieldInput extends Omit<CustomFieldDefinition, 'choices'> {
  /** Blank entries are ignored. */
  readonly choices: ChoiceInput[];
}

export const BLANK_CHOICE: ChoiceInput = { text: '', storedText: null };

export const BLANK_CUSTOM_FIELD: CustomFieldDefinition = {
  label: '',
  type: 'text',
  unit: null,
  choices: null,
  showOnCertificate: false,
};

const customFieldSchema = type({
  '+': 'delete',
  label: createRequiredTextSchema(MAX_CUSTOM_FIELD_TEXT_LENGTHS.label),
  type: type.enumerated(...CUSTOM_FIELD_TYPES),
  unit: createOptionalTextSchema(MAX_CUSTOM_FIELD_TEXT_LENGTHS.unit),
  choices: type({ text: createOptionalTextSchema(MAX_CUSTOM_FIELD_TEXT_LENGTHS.choice) }).array(),
  showOnCertificate: 'boolean',
});

function findChoiceIssues(texts: readonly (string | null)[]): FieldIssue[] {
  const choiceCount = texts.filter((text) => text !== null).length;
  if (choiceCount === 0) return [{ field: 'choices.0.text', failure: { code: 'choiceRequired' } }];
  if (choiceCount > MAX_CHOICE_COUNT) {
    return [
      { field: `choices.${texts.length - 1}.text`, failure: { code: 'tooManyChoices', limit: MAX_CHOICE_COUNT } },
    ];
  }
  return texts.flatMap((text, index): FieldIssue[] =>
    text !== null && texts.indexOf(text) < index
      ? [{ field: `choices.${index}.text`, failure: { code: 'duplicateChoice' } }]
      : [],
  );
}

/** Only a number field keeps its unit, and only a choice field keeps its choices. */
export function parseCustomFieldInput(input: CustomFieldInput): CustomFieldDefinition {
  const { choices, ...definition } = parseInput(customFieldSchema, {
    ...input,
    unit: input.type === 'number' ? input.unit : null,
    choices: input.type === 'choice' ? input.choices : [],
  });
  if (definition.type !== 'choice') return { ...definition, choices: null };

  const texts = choices.map(({ text }) => text);
  assertNoIssues(findChoiceIssues(texts));
  return { ...definition, choices: texts.filter((text) => text !== null) };
}

export function toCustomFieldInput(definition: CustomFieldDefinition): CustomFieldInput {
  const choices = definition.choices?.map((text) => ({ text, storedText: text }));
  return { ...definition, choices: choices ?? [BLANK_CHOICE, BLANK_CHOICE] };
}
