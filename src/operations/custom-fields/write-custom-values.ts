import { replaceCustomValues, selectCustomFields, selectCustomValues } from '../../database/custom-field-queries';
import type { Animal } from '../../domain/animals/animal';
import { applyCustomTexts, type CustomTexts } from '../../domain/custom-fields/custom-texts';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getValueFormat } from './get-value-format';

/** Validates and stores `texts`, and deletes the animal's values in fields of other species. */
export async function writeCustomValues(
  services: Services,
  transaction: DatabaseSession,
  animal: Pick<Animal, 'id' | 'speciesId'>,
  texts: CustomTexts = {},
): Promise<void> {
  const fields = await selectCustomFields(transaction, animal.speciesId);
  const storedValues = await selectCustomValues(transaction, animal.id);
  const format = await getValueFormat(services, transaction);
  await replaceCustomValues(transaction, animal.id, applyCustomTexts(fields, storedValues, texts, format));
}
