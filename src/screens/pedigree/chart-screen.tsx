import type { UseQueryResult } from '@tanstack/react-query';
import { Stack, useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import type { CompletePairing } from '../../domain/genetics/pairing';
import type { EmptySlot } from '../../domain/pedigree/pedigree';
import type { GenerationCount } from '../../domain/settings/settings';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalPedigree } from '../../operations/pedigree/get-pedigree';
import { IconButton } from '../../ui/icon-button';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ChartControls } from './chart-controls';
import { PedigreeChart } from './pedigree-chart';

/** From iOS 26 a swipe anywhere goes back, which would compete with panning. The edge swipe remains. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface ChartScreenProps {
  query: UseQueryResult<AnimalPedigree>;
  title?: string;
  exportSubject: { animalId: string } | CompletePairing;
  /** Renders the row above the chart's controls. */
  renderSummary: (pedigree: AnimalPedigree) => ReactNode;
  generationCount: GenerationCount;
  onChangeGenerationCount: (generationCount: GenerationCount) => void;
  /** If absent, unknown ancestors cannot be added. */
  onFillSlot?: (pedigree: AnimalPedigree, slot: EmptySlot) => void;
}

/** The layout that the pedigree of an animal and a trial pedigree share. */
export function ChartScreen({
  query,
  title,
  exportSubject,
  renderSummary,
  generationCount,
  onChangeGenerationCount,
  onFillSlot,
}: ChartScreenProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();

  function openExport(): void {
    router.navigate({
      pathname: '/export',
      params: { ...exportSubject, generationCount },
    });
  }

  const exportButton = <IconButton icon={Share} label={t('animals.detail.exportPdf')} onPress={openExport} />;
  return (
    <Screen
      header={query.isSuccess ? <BackHeader title={title} trailing={exportButton} /> : <BackHeader />}
      isFullWidth
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryContent query={query}>
        {(pedigree) => (
          <PedigreeChart
            pedigree={pedigree}
            onOpenAnimal={(animalId) => router.navigate(`/animal/${animalId}`)}
            onContinueFrom={(animalId) => router.push(`/pedigree/${animalId}?generationCount=${generationCount}`)}
            onFillSlot={onFillSlot && ((slot) => onFillSlot(pedigree, slot))}
            renderFooter={(fitChart) => (
              <RowGroup>
                {renderSummary(pedigree)}
                <ChartControls
                  pedigree={pedigree}
                  generationCount={generationCount}
                  onChangeGenerationCount={onChangeGenerationCount}
                  onFit={fitChart}
                />
              </RowGroup>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
