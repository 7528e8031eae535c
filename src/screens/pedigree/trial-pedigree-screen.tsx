import type { ReactElement } from 'react';

import { PairingCoiRow } from '../../components/genetics/pairing-coi';
import { useGenerationCount } from '../../hooks/use-generation-count';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useRoutePairing } from '../../hooks/use-route-pairing';
import { getTrialPedigree } from '../../operations/pedigree/get-trial-pedigree';
import { ChartScreen } from './chart-screen';

export function TrialPedigreeScreen(): ReactElement {
  const pairing = useRoutePairing();
  const { t } = useLocalizer();
  const [generationCount, setGenerationCount] = useGenerationCount();
  const query = useOperationQuery(
    ['trialPedigree', pairing, generationCount],
    (services) => getTrialPedigree(services, pairing, generationCount),
    { keepsPreviousData: true },
  );

  return (
    <ChartScreen
      query={query}
      title={t('genetics.trialPedigree')}
      exportSubject={pairing}
      renderSummary={() => <PairingCoiRow {...pairing} isCompact />}
      generationCount={generationCount}
      onChangeGenerationCount={setGenerationCount}
    />
  );
}
