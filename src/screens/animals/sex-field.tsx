import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FieldFrame } from '../../components/forms/field-frame';
import { useFormField } from '../../components/forms/use-form-field';
import { type Sex, SEXES } from '../../domain/animals/animal';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { SegmentedControl } from '../../ui/segmented-control';

export function SexField({ form }: { form: UseFormReturn<AnimalInput> }): ReactElement {
  const { t } = useLocalizer();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField<AnimalInput, Sex>({ form, name: 'sex' });
  const options = SEXES.map((sex) => ({ value: sex, label: t(`animals.sex.${sex}`) }));
  return (
    <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
      <SegmentedControl label={t('animals.field.sex')} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
