import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { PairSummary } from '../../components/breeding/pair-summary';
import { FormLoader } from '../../components/forms/form-loader';
import { FormRecentDateRow } from '../../components/forms/form-recent-date-row';
import { FormScreen } from '../../components/forms/form-screen';
import type { PlanSummary } from '../../domain/breeding/plan';
import type { IsoDate } from '../../domain/dates/iso-date';
import { usePlanDetail } from '../../hooks/use-breeding-records';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { recordMating } from '../../operations/breeding/change-plan-status';
import { Card } from '../../ui/card';
import { RowGroup } from '../../ui/row-group';
import { DueDateRow } from './due-date-row';

interface WatchedDueDateRowProps {
  control: Control<{ matingDate: IsoDate }>;
  gestationDays: number;
}

function WatchedDueDateRow({ control, gestationDays }: WatchedDueDateRowProps): ReactElement {
  const matingDate = useWatch({ control, name: 'matingDate' });
  return <DueDateRow matingDate={matingDate} gestationDays={gestationDays} />;
}

function MatingForm({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const today = useToday();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { matingDate: plan.matingDate !== null && plan.matingDate < today ? plan.matingDate : today },
    save: (services, { matingDate }) => recordMating(services, plan.id, matingDate),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen title={t('breeding.action.recordMating')} onSave={submitForm} isSaving={isSaving}>
      <Card>
        <PairSummary pair={plan} />
      </Card>
      <RowGroup>
        <FormRecentDateRow form={form} name="matingDate" label={t('breeding.field.matingDate')} />
        <WatchedDueDateRow control={form.control} gestationDays={plan.gestationDays} />
      </RowGroup>
    </FormScreen>
  );
}

/** Records the mating of the planned plan `planId`. */
export function PlanMatingScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const { t } = useLocalizer();
  const query = usePlanDetail(planId);

  return (
    <FormLoader title={t('breeding.action.recordMating')} query={query}>
      {(plan) => <MatingForm plan={plan} />}
    </FormLoader>
  );
}
