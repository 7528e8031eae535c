import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { OptionSheet } from '../../components/option-sheet';
import { DATE_FORMATS } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useSheet } from '../../hooks/use-sheet';
import { createLocalizer } from '../../i18n/localizer';
import { savePreferences } from '../../operations/settings/save-preferences';
import { SettingsRow } from './settings-row';

/** Its day is above 12, so it cannot be read as a month. */
const EXAMPLE_DATE = '2026-03-31';

export function DateFormatRow(): ReactElement {
  const { t, formatDate, deviceLocale } = useLocalizer();
  const settings = useSettings();
  const { openSheet } = useSheet();
  const saving = useOperation(savePreferences);
  const title = t('settings.dateFormat.title');

  function openPicker(): void {
    const options = DATE_FORMATS.map((dateFormat) => ({
      value: dateFormat,
      title: createLocalizer({ ...settings, dateFormat }, deviceLocale).formatDate(EXAMPLE_DATE),
      subtitle: t(`settings.dateFormat.${dateFormat}`),
    }));
    openSheet(
      <OptionSheet
        title={title}
        options={options}
        selectedValue={settings.dateFormat}
        onSelect={(dateFormat) => saving.run({ dateFormat })}
      />,
      'fitted',
    );
  }

  return <SettingsRow icon={CalendarDays} title={title} subtitle={formatDate(EXAMPLE_DATE)} onPress={openPicker} />;
}
