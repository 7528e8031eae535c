import { selectFirstDistinctValues } from '../../database/custom-field-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import { type ChoiceInput, MAX_CHOICE_COUNT } from '../../domain/custom-fields/custom-field-input';
import { sortByName } from '../../domain/text/search-key';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import { listExactTexts } from './convert-custom-value';

/** Returns the choices with which `field` keeps every value as a choice field, or none if that takes too many. */
export async function suggestChoices(
  services: Services,
  localizer: Localizer,
  field: CustomField,
): Promise<ChoiceInput[]> {
  const values = await services.database.runQuery((session) =>
    selectFirstDistinctValues(session, field.id, MAX_CHOICE_COUNT + 1),
  );
  if (values.length > MAX_CHOICE_COUNT) return [];
  const texts = values.map((value) => listExactTexts(localizer, field, value)[0] ?? value);
  return sortByName(texts, (text) => text).map((text) => ({ text, storedText: null }));
}
