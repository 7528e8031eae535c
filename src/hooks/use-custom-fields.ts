import type { CustomField, CustomValues } from '../domain/custom-fields/custom-field';
import { type CustomTexts, toCustomTexts } from '../domain/custom-fields/custom-texts';
import { useAppState } from './use-app-state';
import { useLocalizer } from './use-localizer';

export function useCustomFields(speciesId: string): CustomField[] {
  return useAppState().customFields.filter((field) => field.speciesId === speciesId);
}

/** Returns a form's initial texts. They cover the fields of every species, because the form can change the species. */
export function useCustomTexts(values: CustomValues = {}): CustomTexts {
  const { customFields } = useAppState();
  const { weightUnit, deviceLocale } = useLocalizer();
  return toCustomTexts(customFields, values, { weightUnit, decimalSeparator: deviceLocale.decimalSeparator });
}
