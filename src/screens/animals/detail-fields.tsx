import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CustomValueRow } from '../../components/custom-fields/custom-value-row';
import { FormTextRow } from '../../components/forms/form-text-input';
import { InlineAddRow } from '../../components/inline-add-row';
import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

/** The colour, the registration number and the custom fields of the selected species. */
export function DetailFields({ form }: { form: UseFormReturn<AnimalInput> }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const speciesId = useWatch({ control: form.control, name: 'speciesId' });
  const customFields = useCustomFields(speciesId);

  function openFieldForm(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/custom-field-edit', params: { speciesId } });
  }

  return (
    <Section title={t('animals.edit.moreDetails')}>
      <RowGroup>
        <FormTextRow form={form} name="color" label={t('animals.field.color')} />
        <FormTextRow
          form={form}
          name="registrationNo"
          label={t('animals.field.registrationNo')}
          autoCapitalize="characters"
        />
        {customFields.map((field) => (
          <CustomValueRow key={field.id} form={form} field={field} />
        ))}
        <InlineAddRow label={t('customFields.add')} onPress={openFieldForm} />
      </RowGroup>
    </Section>
  );
}
