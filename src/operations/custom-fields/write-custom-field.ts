import { insertCustomField, selectCustomFields } from '../../database/custom-field-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import {
  type CustomFieldDefinition,
  type CustomFieldInput,
  parseCustomFieldInput,
} from '../../domain/custom-fields/custom-field-input';
import { ValidationError } from '../../domain/failures/failure';
import { toNameKey } from '../../domain/text/name-key';
import { MAX_EXTRA_FACT_COUNT } from '../../formats/certificate/certificate';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

export const CERTIFICATE_LIMIT_FAILURE = { code: 'tooManyCertificateFields', limit: MAX_EXTRA_FACT_COUNT } as const;

/** Returns whether a certificate can print one field more than those of `fields` that it already prints. */
export function canAddCertificateField(fields: readonly CustomField[]): boolean {
  return fields.filter((field) => field.showOnCertificate).length < MAX_EXTRA_FACT_COUNT;
}

/** Parses `input` and checks it against `otherFields`, the remaining fields of its species. */
export function validateCustomField(
  input: CustomFieldInput,
  otherFields: readonly CustomField[],
): CustomFieldDefinition {
  const definition = parseCustomFieldInput(input);
  if (otherFields.some(({ label }) => toNameKey(label) === toNameKey(definition.label))) {
    throw new ValidationError({ field: 'label', failure: { code: 'duplicateFieldLabel' } });
  }
  if (definition.showOnCertificate && !canAddCertificateField(otherFields)) {
    throw new ValidationError({ field: 'showOnCertificate', failure: CERTIFICATE_LIMIT_FAILURE });
  }
  return definition;
}

/** Inserts a field after the other fields of `speciesId`. */
export async function writeNewCustomField(
  services: Services,
  transaction: DatabaseSession,
  speciesId: string,
  input: CustomFieldInput,
): Promise<CustomField> {
  const otherFields = await selectCustomFields(transaction, speciesId);
  const field = {
    ...validateCustomField(input, otherFields),
    id: services.cryptography.generateUuid(),
    speciesId,
    sortOrder: (otherFields.at(-1)?.sortOrder ?? -1) + 1,
  };
  await insertCustomField(transaction, field);
  return field;
}
