import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormTextRow } from '../../components/forms/form-text-input';
import { useFormField } from '../../components/forms/use-form-field';
import type { CustomField, CustomFieldType } from '../../domain/custom-fields/custom-field';
import type { CustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { suggestChoices } from '../../operations/custom-fields/suggest-choices';
import { RowGroup } from '../../ui/row-group';
import { ChoiceFields } from './choice-fields';
import { FieldTypeGrid } from './field-type-grid';

interface TypeFieldsProps {
  form: UseFormReturn<CustomFieldInput>;
  storedField: CustomField | null;
}

/** The field's type, then its unit or its choices. */
export function TypeFields({ form, storedField }: TypeFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { value: selectedType, setValue } = useFormField<CustomFieldInput, CustomFieldType>({ form, name: 'type' });
  const suggestion = useOperation(suggestChoices, {
    isReadOnly: true,
    onSuccess: (choices) => {
      const hasTypedChoice = form.getValues('choices').some(({ text }) => text !== '');
      if (choices.length > 0 && !hasTypedChoice) form.setValue('choices', choices);
    },
  });

  function selectType(type: CustomFieldType): void {
    Keyboard.dismiss();
    setValue(type);
    if (type === 'choice' && storedField) suggestion.run(localizer, storedField);
  }

  return (
    <>
      <FieldTypeGrid selectedType={selectedType} onSelect={selectType} />
      {selectedType === 'number' ? (
        <RowGroup>
          <FormTextRow
            form={form}
            name="unit"
            label={t('customFields.form.unit')}
            placeholder={t('customFields.form.unitPlaceholder')}
            autoCapitalize="none"
            returnKeyType="done"
            onSubmitEditing={() => Keyboard.dismiss()}
          />
        </RowGroup>
      ) : null}
      {selectedType === 'choice' ? <ChoiceFields form={form} /> : null}
    </>
  );
}
