import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { StarterSection } from '../../components/custom-fields/starter-section';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField } from '../../components/forms/form-text-input';
import { BLANK_CUSTOM_FIELD, toCustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { useCustomFields } from '../../hooks/use-custom-fields';
import { useDialogs } from '../../hooks/use-dialogs';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { changeCustomField, countDiscardedValues } from '../../operations/custom-fields/change-custom-field';
import { createCustomField } from '../../operations/custom-fields/create-custom-field';
import { CertificateField } from './certificate-field';
import { DeleteFieldButton } from './delete-field-button';
import { TypeFields } from './type-fields';

/** Edits the field `fieldId` of `speciesId`, or without `fieldId` creates one. */
export function CustomFieldEditScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { confirmDestruction } = useDialogs();
  const { speciesId, fieldId } = useLocalSearchParams<{ speciesId: string; fieldId?: string }>();
  // The initial fields, so that the form does not change while it closes after a deletion.
  const [fields] = useState(useCustomFields(speciesId));
  const storedField = fields.find(({ id }) => id === fieldId) ?? null;

  const { form, submitForm, isSaving, showSaveError, discardForm } = useEditForm({
    defaultValues: toCustomFieldInput(storedField ?? BLANK_CUSTOM_FIELD),
    save: async (services, input) => {
      if (fieldId) await changeCustomField(services, localizer, { fieldId, input });
      else await createCustomField(services, speciesId, input);
    },
    onSaved: () => router.back(),
  });
  const hasLabel = useWatch({ control: form.control, name: 'label', compute: (label) => label !== '' });
  const lossCheck = useOperation(countDiscardedValues, {
    isReadOnly: true,
    onSuccess: confirmLoss,
    onError: showSaveError,
  });

  function confirmLoss(count: number): void {
    if (count === 0) {
      submitForm();
      return;
    }
    const isTypeChanged = form.getValues('type') !== storedField?.type;
    confirmDestruction({
      title: t('customFields.discard.title', { count }),
      message: t(isTypeChanged ? 'customFields.discard.typeChange' : 'customFields.discard.removedChoice', { count }),
      confirmLabel: t('customFields.discard.confirm'),
      onConfirm: submitForm,
    });
  }

  function saveField(): void {
    form.clearErrors();
    if (fieldId) lossCheck.run(localizer, { fieldId, input: form.getValues() });
    else submitForm();
  }

  return (
    <FormScreen
      title={t(fieldId ? 'customFields.form.editTitle' : 'customFields.form.newTitle')}
      onSave={saveField}
      isSaving={isSaving || lossCheck.isPending}
    >
      <FormTextField
        form={form}
        name="label"
        label={t('customFields.form.label')}
        placeholder={t('customFields.form.labelPlaceholder')}
        returnKeyType="done"
      />
      {fieldId || hasLabel ? null : <StarterSection speciesId={speciesId} onCreated={() => router.back()} />}
      <TypeFields form={form} storedField={storedField} />
      <CertificateField form={form} otherFields={fields.filter(({ id }) => id !== fieldId)} />
      {storedField ? <DeleteFieldButton field={storedField} onDeleted={discardForm} /> : null}
    </FormScreen>
  );
}
