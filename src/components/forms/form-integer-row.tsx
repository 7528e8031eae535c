import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalizer } from '../../hooks/use-localizer';
import { InputRow, type InputRowProps } from '../../ui/input-row';
import { type FormFieldProps, useFormField } from './use-form-field';

function parseIntegerText(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** A field that holds a whole number, null while it is blank, or NaN, which the save operation rejects. */
export function FormIntegerRow<Values extends FieldValues>({
  form,
  name,
  ...rowProps
}: FormFieldProps<Values> & InputRowProps): ReactElement {
  const { t } = useLocalizer();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField<Values, number | null>({ form, name });
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseIntegerText(typedText), value);

  function changeText(text: string): void {
    setTypedText(text);
    setValue(parseIntegerText(text));
  }

  return (
    <InputRow
      ref={setFocusTarget}
      keyboardType="number-pad"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      value={isTypedValue ? typedText : String(value ?? '')}
      onChangeText={changeText}
      errorMessage={errorMessage}
      {...rowProps}
    />
  );
}
