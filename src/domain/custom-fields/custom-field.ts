/** A `weight` is a number field that is stored in grams and shown in the keeper's weight unit. */
export const CUSTOM_FIELD_TYPES = ['text', 'number', 'weight', 'date', 'choice', 'bool'] as const;
export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export interface CustomField {
  readonly id: string;
  readonly speciesId: string;
  readonly label: string;
  readonly type: CustomFieldType;
  readonly unit: string | null;
  readonly choices: readonly string[] | null;
  readonly showOnCertificate: boolean;
  readonly sortOrder: number;
}

export interface CustomFieldValue {
  readonly animalId: string;
  readonly fieldId: string;
  /**
   * Serialized by field type. text and choice: the text. number: a decimal with a point.
   * weight: grams as a decimal with a point. date: a `PartialDate`. bool: `true` or `false`.
   */
  readonly value: string;
}

/** The serialized values of one animal by field id. A field without a value has no entry. */
export type CustomValues = Readonly<Record<string, string>>;
