import Languages from 'lucide-react-native/icons/languages';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { LANGUAGE_NAMES, useLanguagePicker } from '../../components/language-picker';
import { WEIGHT_UNITS } from '../../domain/settings/settings';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { savePreferences } from '../../operations/settings/save-preferences';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { DateFormatRow } from './date-format-row';
import { SegmentedRow } from './segmented-row';
import { SettingsRow } from './settings-row';

export function FormatsSection(): ReactElement {
  const { t, language, weightUnit } = useLocalizer();
  const openLanguagePicker = useLanguagePicker();
  const saving = useOperation(savePreferences);
  return (
    <Section title={t('settings.formatsTitle')}>
      <RowGroup>
        <SettingsRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={openLanguagePicker}
        />
        <DateFormatRow />
        <SegmentedRow
          icon={Weight}
          label={t('settings.weightUnit')}
          options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }))}
          value={weightUnit}
          onChange={(unit) => saving.run({ weightUnit: unit })}
        />
      </RowGroup>
    </Section>
  );
}
