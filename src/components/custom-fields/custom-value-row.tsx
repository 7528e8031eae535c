import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';

import type { CustomField } from '../../domain/custom-fields/custom-field';
import { useLocalizer } from '../../hooks/use-localizer';
import { formatCustomValue } from '../../i18n/custom-value-text';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { FormDateRow } from '../forms/form-date-row';
import { FormTextRow } from '../forms/form-text-input';
import { FormChoiceRow } from './form-choice-row';
import { FormWeightRow } from './form-weight-row';
import { UnitLabel } from './unit-label';

const BOOLEAN_VALUES = ['true', 'false'];

interface CustomValueRowProps {
  form: UseFormReturn<AnimalInput>;
  field: CustomField;
}

/** The input for an animal's value of `field`. */
export function CustomValueRow({ form, field }: CustomValueRowProps): ReactElement {
  const localizer = useLocalizer();
  const rowProps = { form, name: `customTexts.${field.id}`, label: field.label } as const;

  switch (field.type) {
    case 'text':
      // Case is significant in genotypes, so the keyboard must not change it.
      return <FormTextRow {...rowProps} autoCapitalize="none" />;
    case 'number':
      return (
        <FormTextRow
          {...rowProps}
          aria-label={[field.label, field.unit].filter(Boolean).join(', ')}
          // The numeric keypads of iOS have no minus sign.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          trailing={field.unit ? <UnitLabel unit={field.unit} /> : null}
        />
      );
    case 'weight':
      return <FormWeightRow {...rowProps} />;
    case 'date':
      return <FormDateRow {...rowProps} allowsFuture />;
    case 'choice':
    case 'bool': {
      const values = field.choices ?? BOOLEAN_VALUES;
      const choices = values.map((value) => ({ value, title: formatCustomValue(localizer, field, value) }));
      return <FormChoiceRow {...rowProps} choices={choices} />;
    }
  }
}
