import { useState, type ReactElement } from 'react';

import { PairingCoiRow } from '../../components/genetics/pairing-coi';
import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useRoutePairing } from '../../hooks/use-route-pairing';
import { getTrialPedigree } from '../../operations/pedigree/get-trial-pedigree';
import { ChartScreen } from './chart-screen';

export function TrialPedigreeScreen(): ReactElement {
  const pairing = useRoutePairing();
  const { t } = useLocalizer();
  const { defaultGenerationCount } = useSettings();
  const [generationCount, setGenerationCount] = useState<number>(defaultGenerationCount);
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
      onChangeGenerationCount={setGenerationCount}
    />
  );
}
