import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { ListRow } from '../../ui/list-row';
import { FieldFrame } from '../forms/field-frame';
import { type FormFieldProps, useFormField } from '../forms/use-form-field';
import { OptionSheet, type SheetOption } from '../option-sheet';

interface FormChoiceRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  choices: readonly SheetOption<string>[];
}

/** A field that holds the value of one of `choices`, or an empty string. */
export function FormChoiceRow<Values extends FieldValues>({
  label,
  choices,
  ...fieldProps
}: FormChoiceRowProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);

  function openChoices(): void {
    const options = [...choices, { value: '', title: t('customFields.notRecorded') }];
    openSheet(
      <OptionSheet title={label} options={options} selectedValue={value ?? ''} onSelect={setValue} />,
      'fitted',
    );
  }

  return (
    <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
      <ListRow
        title={label}
        value={choices.find((choice) => choice.value === value)?.title ?? ''}
        onPress={openChoices}
      />
    </FieldFrame>
  );
}
