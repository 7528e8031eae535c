import { useRouter } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SettingsRow } from './settings-row';

const MANAGERS = [
  { subject: 'customFields', icon: ListPlus, route: '/custom-fields' },
  { subject: 'species', icon: PawPrint, route: '/species' },
  { subject: 'tags', icon: Tags, route: '/tags' },
] as const;

export function RecordsSection(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Section title={t('customFields.settingsTitle')}>
      <RowGroup>
        {MANAGERS.map(({ subject, icon, route }) => (
          <SettingsRow
            key={subject}
            icon={icon}
            title={t(`${subject}.title`)}
            subtitle={t(`${subject}.settingsHint`)}
            onPress={() => router.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
