import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { FormTextRow } from '../../components/forms/form-text-input';
import { InlineAddRow } from '../../components/inline-add-row';
import { BLANK_CHOICE, type CustomFieldInput, MAX_CHOICE_COUNT } from '../../domain/custom-fields/custom-field-input';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconButton } from '../../ui/icon-button';
import { RowGroup } from '../../ui/row-group';

export function ChoiceFields({ form }: { form: UseFormReturn<CustomFieldInput> }): ReactElement {
  const { t } = useLocalizer();
  const { fields: choices, append, remove } = useFieldArray({ control: form.control, name: 'choices' });
  return (
    <RowGroup>
      {choices.map(({ id }, index) => (
        <FormTextRow
          key={id}
          form={form}
          name={`choices.${index}.text`}
          label={t('customFields.form.choice', { position: index + 1 })}
          trailing={
            <IconButton
              icon={X}
              color="textMuted"
              label={t('customFields.form.removeChoice', { position: index + 1 })}
              isDisabled={choices.length === 1}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {choices.length < MAX_CHOICE_COUNT ? (
        <InlineAddRow label={t('customFields.form.addChoice')} onPress={() => append(BLANK_CHOICE)} />
      ) : null}
    </RowGroup>
  );
}
