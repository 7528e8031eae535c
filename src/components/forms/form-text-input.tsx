import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { InputProps } from '../../ui/base-input';
import { InputRow, type InputRowProps } from '../../ui/input-row';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { type FormFieldProps, useFormField } from './use-form-field';

/** Makes the return key focus the following input. */
export const nextFieldProps: InputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

function useTextInputProps<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values>,
): InputProps & { errorMessage?: string } {
  const { value, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);
  return { ref: setFocusTarget, value: value ?? '', onChangeText: setValue, errorMessage };
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values> & TextFieldProps): ReactElement {
  const inputProps = useTextInputProps({ form, name });
  return <TextField {...inputProps} {...fieldProps} />;
}

export function FormTextRow<Values extends FieldValues>({
  form,
  name,
  ...rowProps
}: FormFieldProps<Values> & InputRowProps): ReactElement {
  const inputProps = useTextInputProps({ form, name });
  return <InputRow autoCorrect={false} {...nextFieldProps} {...inputProps} {...rowProps} />;
}
