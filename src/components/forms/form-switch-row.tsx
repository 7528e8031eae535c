import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '../../ui/switch-row';
import { type FormFieldProps, useFormField } from './use-form-field';

interface FormSwitchRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  title: string;
  subtitle?: string;
}

export function FormSwitchRow<Values extends FieldValues>({
  title,
  subtitle,
  ...fieldProps
}: FormSwitchRowProps<Values>): ReactElement {
  const { value, setValue } = useFormField<Values, boolean>(fieldProps);
  return <SwitchRow title={title} subtitle={subtitle} value={value} onValueChange={setValue} />;
}
