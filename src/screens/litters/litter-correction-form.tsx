import { useRouter } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { PairFieldsSection } from '../../components/breeding/pair-fields-section';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField } from '../../components/forms/form-text-input';
import { getInheritedChanges } from '../../domain/breeding/litter';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { type CorrectionScope, correctLitter } from '../../operations/litters/correct-litter';
import type { LitterDetail } from '../../operations/litters/get-litter-detail';
import { BirthFields } from './birth-fields';
import type { LitterFormValues } from './litter-form-values';

/** Edits a stored litter. A changed date or parent can be applied to its animals too. */
export function LitterCorrectionForm({ litter }: { litter: LitterDetail }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { dialogs } = useServices();
  const scopeRef = useRef<CorrectionScope>('litterOnly');
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { ...litter, createsOffspring: false, offspring: [] },
    save: (services, values: LitterFormValues) => correctLitter(services, litter.id, values, scopeRef.current),
    onSaved: () => router.back(),
  });

  /** Resolves with null if the keeper cancels. */
  async function chooseScope(): Promise<CorrectionScope | null> {
    const changes = getInheritedChanges(litter, form.getValues());
    if (litter.animals.length === 0 || Object.keys(changes).length === 0) return 'litterOnly';

    return dialogs.showDialog<CorrectionScope | null>({
      title: t('litters.correction.title', { count: litter.animals.length }),
      message: t('damId' in changes ? 'litters.correction.damMessage' : 'litters.correction.message'),
      buttons: [
        { label: t('common.cancel'), choice: null, style: 'cancel' },
        { label: t('litters.correction.litterOnly'), choice: 'litterOnly' },
        { label: t('litters.correction.litterAndAnimals'), choice: 'litterAndAnimals' },
      ],
    });
  }

  const scopeChoice = useOperation(chooseScope, {
    isReadOnly: true,
    onSuccess: (scope) => {
      if (scope === null) return;
      scopeRef.current = scope;
      submitForm();
    },
  });

  return (
    <FormScreen title={t('litters.action.edit')} onSave={() => scopeChoice.run()} isSaving={isSaving}>
      <BirthFields form={form} />
      <PairFieldsSection form={form} />
      <FormTextField form={form} name="notes" variant="multiline" label={t('animals.field.notes')} />
    </FormScreen>
  );
}
