import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SettingsRow } from './settings-row';

export function AboutSection(): ReactElement {
  const { t } = useLocalizer();
  const { appVersion } = useServices().appEnvironment;
  return (
    <Section title={t('settings.about.title')} footnote={t('settings.about.privacy')}>
      <RowGroup>
        <SettingsRow icon={Info} title={t('settings.about.version')} subtitle={appVersion} />
      </RowGroup>
    </Section>
  );
}
