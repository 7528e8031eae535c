import { LANGUAGES, type Language } from '../domain/settings/settings';
import { useLocalizer } from '../hooks/use-localizer';
import { useOperation } from '../hooks/use-operation';
import { useSheet } from '../hooks/use-sheet';
import { savePreferences } from '../operations/settings/save-preferences';
import { OptionSheet } from './option-sheet';

/** Each name is in its own language, so that it can be found when the app is in any other. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português (Brasil)',
  nl: 'Nederlands',
};

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));

/** Returns a function that opens the language sheet. A choice is saved and applied at once. */
export function useLanguagePicker(): () => void {
  const { t, language } = useLocalizer();
  const { openSheet } = useSheet();
  const saving = useOperation(savePreferences);

  return () =>
    openSheet(
      <OptionSheet
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        selectedValue={language}
        onSelect={(value) => saving.run({ language: value })}
      />,
      'fitted',
    );
}
