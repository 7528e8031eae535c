import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { TreeFields } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import type { InputProps } from '../../ui/base-input';
import { Section } from '../../ui/section';
import { SpeciesGrid } from '../species-grid';
import { FieldFrame } from './field-frame';
import { FormTextField } from './form-text-input';
import { useFormField } from './use-form-field';

interface TreeFieldProps {
  form: UseFormReturn<TreeFields>;
}

export function TreeNameField(props: TreeFieldProps & Pick<InputProps, 'autoFocus' | 'onSubmitEditing'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <FormTextField
      name="name"
      label={t('trees.form.name')}
      placeholder={t('trees.form.namePlaceholder')}
      variant="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

export function TreeSpeciesField({ form }: TreeFieldProps): ReactElement {
  const { t } = useLocalizer();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField<TreeFields, string>({
    form,
    name: 'defaultSpeciesId',
  });
  return (
    <Section title={t('trees.form.species')}>
      <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
        <SpeciesGrid selectedId={value} onSelect={setValue} />
      </FieldFrame>
    </Section>
  );
}
