import { useRouter } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { PairFieldsSection } from '../../components/breeding/pair-fields-section';
import { FormScreen } from '../../components/forms/form-screen';
import { FormSwitchRow } from '../../components/forms/form-switch-row';
import { FormTextField } from '../../components/forms/form-text-input';
import { type Litter, MAX_LITTER_SIZE } from '../../domain/breeding/litter';
import type { PairFields } from '../../domain/breeding/pair';
import type { Plan } from '../../domain/breeding/plan';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { recordLitter } from '../../operations/litters/record-litter';
import { suggestOffspring } from '../../operations/litters/suggest-offspring';
import type { Services } from '../../services/services';
import { BirthFields } from './birth-fields';
import { clampRowCount, createBlankOffspring, type LitterFormValues } from './litter-form-values';
import { OffspringRows } from './offspring-rows';
import { useOffspringSuggestion } from './use-offspring-suggestion';
import { usePlanChoice } from './use-plan-choice';

/** Returns the number of living offspring that are not among the `existingCount` stored animals. */
function countNewOffspring(
  { createsOffspring, aliveCount }: Pick<LitterFormValues, 'createsOffspring' | 'aliveCount'>,
  existingCount: number,
): number {
  return createsOffspring ? Math.max(clampRowCount(aliveCount, MAX_LITTER_SIZE) - existingCount, 0) : 0;
}

function NewOffspringSection({ form }: { form: UseFormReturn<LitterFormValues> }): ReactElement {
  const { t } = useLocalizer();
  const [damId, birthDate, aliveCount, createsOffspring] = useWatch({
    control: form.control,
    name: ['damId', 'birthDate', 'aliveCount', 'createsOffspring'],
  });
  const suggestion = useOffspringSuggestion({ id: null, damId, birthDate });
  const existingCount = suggestion?.existingCount ?? 0;

  return (
    <OffspringRows
      form={form}
      rowCount={countNewOffspring({ createsOffspring, aliveCount }, existingCount)}
      suggestion={suggestion}
    >
      <FormSwitchRow
        form={form}
        name="createsOffspring"
        title={t('litters.form.createsOffspring')}
        subtitle={existingCount > 0 ? t('litters.form.existingCount', { count: existingCount }) : undefined}
      />
    </OffspringRows>
  );
}

export function NewLitterForm({ planId, pairFields }: { planId: string | null; pairFields: PairFields }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const today = useToday();
  const planIdRef = useRef(planId);

  async function saveLitter(services: Services, values: LitterFormValues): Promise<Litter> {
    const { existingCount } = await suggestOffspring(services, { ...values, id: null });
    const offspring = values.offspring.slice(0, countNewOffspring(values, existingCount));
    return recordLitter(services, { ...values, planId: planIdRef.current, offspring });
  }

  const { form, submitForm, isSaving, showSaveError } = useEditForm<LitterFormValues, Litter>({
    defaultValues: {
      ...pairFields,
      birthDate: today,
      bornCount: null,
      aliveCount: null,
      notes: null,
      createsOffspring: true,
      offspring: createBlankOffspring(),
    },
    save: saveLitter,
    onSaved: ({ id }) => {
      router.back();
      router.push(`/litter/${id}`);
    },
  });
  const planChoice = usePlanChoice(submitWithPlan, showSaveError);

  function submitWithPlan(plan: Plan | null): void {
    planIdRef.current = plan?.id ?? null;
    if (plan?.sireId) form.setValue('sireId', plan.sireId);
    submitForm();
  }

  function requestSave(): void {
    form.clearErrors();
    if (planId === null) planChoice.run(form.getValues());
    else submitForm();
  }

  // A plan has already chosen the parents, so they come after the fields that are still empty.
  return (
    <FormScreen title={t('litters.action.record')} onSave={requestSave} isSaving={isSaving}>
      {planId === null ? <PairFieldsSection form={form} /> : null}
      <BirthFields form={form} />
      <NewOffspringSection form={form} />
      {planId === null ? null : <PairFieldsSection form={form} />}
      <FormTextField form={form} name="notes" variant="multiline" label={t('animals.field.notes')} />
    </FormScreen>
  );
}
