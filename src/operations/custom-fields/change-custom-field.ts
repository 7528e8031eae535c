import {
  applyValueChanges,
  selectCustomField,
  selectCustomFields,
  selectDistinctFieldValues,
  updateCustomField,
  type ValueChange,
} from '../../database/custom-field-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { CustomFieldDefinition, CustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { requireRecord } from '../../domain/failures/failure';
import type { Localizer } from '../../i18n/localizer';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { convertCustomValue } from './convert-custom-value';
import { validateCustomField } from './write-custom-field';

export interface FieldChange {
  readonly fieldId: string;
  readonly input: CustomFieldInput;
}

interface FieldChangePlan {
  readonly definition: CustomFieldDefinition;
  readonly valueChanges: readonly (ValueChange & { readonly animalCount: number })[];
}

/** Returns the current text of the stored choice `value`, or null if that choice has been removed. */
function findEditedChoice({ choices }: CustomFieldInput, value: string): string | null {
  const filledChoices = choices.filter(({ text }) => text.trim() !== '');
  const choice =
    filledChoices.find(({ storedText }) => storedText === value) ??
    filledChoices.find(({ text }) => text.trim() === value);
  return choice?.text.trim() ?? null;
}

function canAffectValues(storedField: CustomField, input: CustomFieldInput): boolean {
  const storedChoices = storedField.choices ?? [];
  return input.type !== storedField.type || storedChoices.some((choice) => findEditedChoice(input, choice) !== choice);
}

async function planFieldChange(
  services: Services,
  session: DatabaseSession,
  localizer: Localizer,
  { fieldId, input }: FieldChange,
): Promise<FieldChangePlan> {
  const storedField = requireRecord(await selectCustomField(session, fieldId));
  const otherFields = (await selectCustomFields(session, storedField.speciesId)).filter(({ id }) => id !== fieldId);
  const definition = validateCustomField(input, otherFields);
  if (!canAffectValues(storedField, input)) return { definition, valueChanges: [] };

  const isTypeChanged = definition.type !== storedField.type;
  const conversion = { source: storedField, target: definition, today: getToday(services) };
  const valueChanges = (await selectDistinctFieldValues(session, fieldId)).map(({ value, animalCount }) => ({
    value,
    animalCount,
    newValue: isTypeChanged ? convertCustomValue(localizer, conversion, value) : findEditedChoice(input, value),
  }));
  return { definition, valueChanges: valueChanges.filter(({ value, newValue }) => newValue !== value) };
}

/** Counts the values that `changeCustomField` would delete. Invalid input throws as it does there. */
export async function countDiscardedValues(
  services: Services,
  localizer: Localizer,
  change: FieldChange,
): Promise<number> {
  const { valueChanges } = await services.database.runQuery((session) =>
    planFieldChange(services, session, localizer, change),
  );
  return valueChanges
    .filter(({ newValue }) => newValue === null)
    .reduce((sum, { animalCount }) => sum + animalCount, 0);
}

/** Updates a definition. Its values are converted where that loses nothing, and deleted otherwise. */
export function changeCustomField(services: Services, localizer: Localizer, change: FieldChange): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const { definition, valueChanges } = await planFieldChange(services, transaction, localizer, change);
    await updateCustomField(transaction, change.fieldId, definition);
    if (valueChanges.length > 0) await applyValueChanges(transaction, change.fieldId, valueChanges);
  });
}
