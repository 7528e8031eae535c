import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { countAncestorPositions } from '../../domain/pedigree/pedigree';
import { GENERATION_COUNTS } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useSheet } from '../../hooks/use-sheet';
import { getPedigree } from '../../operations/pedigree/get-pedigree';
import { IconButton } from '../../ui/icon-button';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { AncestorSheet } from './ancestor-sheet';
import { ChartControls } from './chart-controls';
import { EmptyPedigreeHint } from './empty-pedigree-hint';
import { PedigreeChart } from './pedigree-chart';

/** From iOS 26 a swipe anywhere goes back, which would compete with panning. The edge swipe remains. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PedigreeScreen(): ReactElement {
  const { animalId, generationCount: countParameter } = useLocalSearchParams<{
    animalId: string;
    generationCount?: string;
  }>();
  const { t } = useLocalizer();
  const router = useRouter();
  const { openSheet } = useSheet();
  const { defaultGenerationCount } = useSettings();
  const [generationCount, setGenerationCount] = useState<number>(
    GENERATION_COUNTS.find((count) => String(count) === countParameter) ?? defaultGenerationCount,
  );
  const query = useOperationQuery(
    ['pedigree', animalId, generationCount],
    (services) => getPedigree(services, animalId, generationCount),
    { keepsPreviousData: true },
  );

  const exportButton = (
    <IconButton
      icon={Share}
      label={t('animals.detail.exportPdf')}
      onPress={() => router.navigate({ pathname: '/export', params: { animalId, generationCount } })}
    />
  );
  const header = query.isSuccess ? (
    <BackHeader title={t('pedigree.title', { name: query.data.animal.name })} trailing={exportButton} />
  ) : (
    <BackHeader />
  );

  return (
    <Screen header={header} isFullWidth>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryContent query={query}>
        {(pedigree) => (
          <PedigreeChart
            pedigree={pedigree}
            onOpenAnimal={(ancestorId) => router.navigate(`/animal/${ancestorId}`)}
            onContinueFrom={(ancestorId) => router.push(`/pedigree/${ancestorId}?generationCount=${generationCount}`)}
            onFillSlot={(slot) => openSheet(<AncestorSheet initialStep={{ pedigree, slot }} />, 'tall')}
            renderFooter={(fitChart) => (
              <RowGroup>
                {countAncestorPositions(pedigree).knownCount === 0 ? <EmptyPedigreeHint /> : null}
                <ChartControls pedigree={pedigree} onChangeGenerationCount={setGenerationCount} onFit={fitChart} />
              </RowGroup>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
