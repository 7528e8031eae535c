import type { CustomField } from '../src/domain/custom-fields/custom-field';
import {
  BLANK_CUSTOM_FIELD,
  type CustomFieldDefinition,
  toCustomFieldInput,
} from '../src/domain/custom-fields/custom-field-input';
import { getAnimalDetail } from '../src/operations/animals/get-animal-detail';
import { createCustomField } from '../src/operations/custom-fields/create-custom-field';
import type { TestCollection } from './builders';

/** Adds a field to the species of the collection's tree. It is a text field by default. */
export function addCustomField(
  { services, tree }: TestCollection,
  label: string,
  definition: Partial<CustomFieldDefinition> = {},
): Promise<CustomField> {
  return createCustomField(
    services,
    tree.defaultSpeciesId,
    toCustomFieldInput({ ...BLANK_CUSTOM_FIELD, label, ...definition }),
  );
}

/** Returns the serialized custom values of an animal, sorted. */
export async function readCustomValues({ services }: TestCollection, animalId: string): Promise<string[]> {
  return Object.values((await getAnimalDetail(services, animalId)).customValues).sort();
}
