import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { LargeHeader } from '../../ui/large-header';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { AboutSection } from './about-section';
import { BackupSection } from './backup-section';
import { FormatsSection } from './formats-section';
import { PedigreeSection } from './pedigree-section';
import { PremiumSection } from './premium-section';
import { RecordsSection } from './records-section';
import { TreeSection } from './tree-section';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<LargeHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <PremiumSection />
        <BackupSection />
        <TreeSection />
        <RecordsSection />
        <PedigreeSection />
        <FormatsSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
