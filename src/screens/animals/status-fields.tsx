import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormDateRow } from '../../components/forms/form-date-row';
import { FormSwitchRow } from '../../components/forms/form-switch-row';
import { useFormField } from '../../components/forms/use-form-field';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';

export function StatusFields({ form }: { form: UseFormReturn<AnimalInput> }): ReactElement {
  const { t } = useLocalizer();
  const deceasedField = useFormField<AnimalInput, boolean>({ form, name: 'isDeceased' });

  function changeDeceased(isDeceased: boolean): void {
    deceasedField.setValue(isDeceased);
    // A death date implies `isDeceased`.
    if (!isDeceased) form.setValue('deathDate', null, { shouldDirty: true });
  }

  return (
    <RowGroup>
      <FormSwitchRow
        form={form}
        name="isExternal"
        title={t('animals.field.isExternal')}
        subtitle={t('animals.edit.externalHint')}
      />
      <SwitchRow title={t('animals.field.isDeceased')} value={deceasedField.value} onValueChange={changeDeceased} />
      {deceasedField.value ? <FormDateRow form={form} name="deathDate" label={t('animals.field.deathDate')} /> : null}
    </RowGroup>
  );
}
