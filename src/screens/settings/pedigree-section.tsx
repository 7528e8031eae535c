import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';

import { GENERATION_COUNTS } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { joinDetails } from '../../i18n/animal-text';
import { savePreferences } from '../../operations/settings/save-preferences';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SegmentedRow } from './segmented-row';
import { SettingsRow } from './settings-row';

export function PedigreeSection(): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const router = useRouter();
  const { defaultGenerationCount, kennelName, breederName } = useSettings();
  const saving = useOperation(savePreferences);
  return (
    <Section title={t('settings.pedigreesTitle')}>
      <RowGroup>
        <SegmentedRow
          icon={Network}
          label={t('settings.defaultGenerations')}
          options={GENERATION_COUNTS.map((count) => ({ value: count, label: formatNumber(count) }))}
          value={defaultGenerationCount}
          onChange={(count) => saving.run({ defaultGenerationCount: count })}
        />
        <SettingsRow
          icon={IdCard}
          title={t('certificate.profile.title')}
          subtitle={joinDetails([kennelName, breederName]) || t('settings.breederProfileHint')}
          onPress={() => router.navigate('/breeder-profile')}
        />
      </RowGroup>
    </Section>
  );
}
