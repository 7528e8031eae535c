import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { useAnimalDetail } from '../../hooks/use-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useRoutePairing } from '../../hooks/use-route-pairing';
import { Screen } from '../../ui/screen';
import { InbreedingReport } from './inbreeding-report';
import { PairingActions } from './pairing-actions';

export function AnimalInbreedingScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  const query = useAnimalDetail(animalId);
  return (
    <Screen header={<BackHeader title={t('genetics.detail.title')} />}>
      <QueryContent query={query}>{(animal) => <InbreedingReport pairing={animal} animal={animal} />}</QueryContent>
    </Screen>
  );
}

export function LitterInbreedingScreen(): ReactElement {
  const { t } = useLocalizer();
  const pairing = useRoutePairing();
  return (
    <Screen header={<BackHeader title={t('genetics.detail.title')} />}>
      <InbreedingReport pairing={pairing} />
    </Screen>
  );
}

/** The inbreeding of a litter that is not planned yet, with the actions that lead to a plan. */
export function TrialMatingScreen(): ReactElement {
  const { t } = useLocalizer();
  const pairing = useRoutePairing();
  return (
    <Screen header={<BackHeader title={t('genetics.trialMating')} />} footer={<PairingActions {...pairing} />}>
      <InbreedingReport pairing={pairing} />
    </Screen>
  );
}
