import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewPairLoader } from '../../components/breeding/new-pair-loader';
import { FormLoader } from '../../components/forms/form-loader';
import { useLitterDetail, usePlanDetail } from '../../hooks/use-breeding-records';
import { useLocalizer } from '../../hooks/use-localizer';
import { LitterCorrectionForm } from './litter-correction-form';
import { NewLitterForm } from './new-litter-form';

function StoredLitterForm({ litterId }: { litterId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = useLitterDetail(litterId);

  return (
    <FormLoader title={t('litters.action.edit')} query={query}>
      {(litter) => <LitterCorrectionForm litter={litter} />}
    </FormLoader>
  );
}

function PlanLitterForm({ planId }: { planId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = usePlanDetail(planId);

  return (
    <FormLoader title={t('litters.action.record')} query={query}>
      {({ treeId, damId, sireId }) => <NewLitterForm planId={planId} pairFields={{ treeId, damId, sireId }} />}
    </FormLoader>
  );
}

/** Edits the litter `litterId`, records the litter of the plan `planId`, or records one without a plan. */
export function LitterEditScreen(): ReactElement {
  const { litterId, planId } = useLocalSearchParams<{ litterId?: string; planId?: string }>();
  const { t } = useLocalizer();
  if (litterId) return <StoredLitterForm litterId={litterId} />;
  if (planId) return <PlanLitterForm planId={planId} />;

  return (
    <NewPairLoader title={t('litters.action.record')}>
      {(pairFields) => <NewLitterForm planId={null} pairFields={pairFields} />}
    </NewPairLoader>
  );
}
