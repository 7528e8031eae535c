import { type ReactElement, useState } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { SegmentedControl } from '../../ui/segmented-control';
import { AnimalHistoryTab } from './animal-history-tab';
import { AnimalInfoTab } from './animal-info-tab';
import { AnimalPhotosTab } from './animal-photos-tab';
import { AnimalSalesTab } from './animal-sales-tab';
import { BuyerDocumentsSection } from './buyer-documents-section';

const TAB_NAMES = ['info', 'photos', 'sales', 'history'] as const;

export function AnimalTabs({ animal }: { animal: AnimalDetail }): ReactElement {
  const { t } = useLocalizer();
  const [activeTab, setActiveTab] = useState<(typeof TAB_NAMES)[number]>('info');
  const options = TAB_NAMES.map((tabName) => ({ value: tabName, label: t(`animals.detail.tabs.${tabName}`) }));
  return (
    <>
      <SegmentedControl
        label={t('animals.detail.tabs.label')}
        options={options}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'info' ? <AnimalInfoTab animal={animal} /> : null}
      <AnimalPhotosTab animalId={animal.id} isActive={activeTab === 'photos'} />
      <AnimalSalesTab animalId={animal.id} isActive={activeTab === 'sales'} />
      {activeTab === 'sales' ? <BuyerDocumentsSection animal={animal} /> : null}
      {activeTab === 'history' ? <AnimalHistoryTab animal={animal} /> : null}
    </>
  );
}
