import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewPairLoader } from '../../components/breeding/new-pair-loader';
import { FormLoader } from '../../components/forms/form-loader';
import { usePlanDetail } from '../../hooks/use-breeding-records';
import { useLocalizer } from '../../hooks/use-localizer';
import { useReminderPermission } from '../../hooks/use-reminder-permission';
import { PlanForm } from './plan-form';

function StoredPlanForm({ planId }: { planId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = usePlanDetail(planId);

  return (
    <FormLoader title={t('breeding.form.editTitle')} query={query}>
      {(plan) => <PlanForm storedPlan={plan} initialFields={plan} />}
    </FormLoader>
  );
}

/** Edits the plan `planId`. Without that parameter it creates one, for the optional `damId` and `sireId`. */
export function PlanEditScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const { t } = useLocalizer();
  const hasReminder = useReminderPermission() === 'granted';
  if (planId) return <StoredPlanForm planId={planId} />;

  return (
    <NewPairLoader title={t('breeding.form.newTitle')}>
      {(pairFields) => (
        <PlanForm
          storedPlan={null}
          initialFields={{ ...pairFields, matingDate: null, gestationDays: null, hasReminder }}
        />
      )}
    </NewPairLoader>
  );
}
