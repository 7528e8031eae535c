import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PairFieldsSection } from '../../components/breeding/pair-fields-section';
import { FormScreen } from '../../components/forms/form-screen';
import { useFormField } from '../../components/forms/use-form-field';
import type { Plan, PlanFields } from '../../domain/breeding/plan';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { savePlan } from '../../operations/breeding/save-plan';
import { PlanDateFields } from './plan-date-fields';
import { ReminderSwitch } from './reminder-switch';

interface PlanFormProps {
  /** Null for a new plan. */
  storedPlan: Plan | null;
  initialFields: PlanFields;
}

export function PlanForm({ storedPlan, initialFields }: PlanFormProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: initialFields,
    save: (services, fields) => savePlan(services, storedPlan?.id ?? null, fields),
    onSaved: ({ id }) => {
      router.back();
      if (!storedPlan) router.push(`/plan/${id}`);
    },
  });
  const reminderField = useFormField<PlanFields, boolean>({ form, name: 'hasReminder' });

  return (
    <FormScreen
      title={t(storedPlan ? 'breeding.form.editTitle' : 'breeding.form.newTitle')}
      onSave={submitForm}
      isSaving={isSaving}
    >
      <PairFieldsSection form={form} />
      <PlanDateFields form={form} isPlanned={!storedPlan || storedPlan.status === 'planned'} />
      <ReminderSwitch value={reminderField.value} onValueChange={reminderField.setValue} />
    </FormScreen>
  );
}
