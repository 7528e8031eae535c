import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';

import { formatNumericDate, parseNumericDate } from '../../domain/dates/date-text';
import { getEarliestDay, isPartialDate } from '../../domain/dates/partial-date';
import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { IconButton } from '../../ui/icon-button';
import { InputRow } from '../../ui/input-row';
import { useColors } from '../../ui/use-colors';
import { nextFieldProps } from './form-text-input';
import { type FormFieldProps, useFormField } from './use-form-field';

interface FormDateRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  allowsFuture?: boolean;
}

/**
 * A date that is typed in the keeper's format or picked from the calendar. The field's value is a `PartialDate`, or
 * else the text as typed, which the save operation rejects.
 */
export function FormDateRow<Values extends FieldValues>({
  label,
  allowsFuture = false,
  ...fieldProps
}: FormDateRowProps<Values>): ReactElement {
  const { t, formatDate, datePattern, dateHint, languageTag } = useLocalizer();
  const { DatePicker } = useServices();
  const colors = useColors();
  const today = useToday();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);
  const [focusedText, setFocusedText] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const storedText = value ?? '';
  const date = isPartialDate(storedText) ? storedText : null;

  function changeText(text: string): void {
    setFocusedText(text);
    setValue(parseNumericDate(text, datePattern.order, today) ?? text);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setFocusedText(null);
    setIsPickerOpen(!isPickerOpen);
    // The inline iOS calendar reports only changes, so its preselected day could not be chosen otherwise.
    if (Platform.OS === 'ios' && !isPickerOpen && storedText === '') setValue(today);
  }

  return (
    <View>
      <InputRow
        {...nextFieldProps}
        ref={setFocusTarget}
        label={label}
        placeholder={dateHint}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        autoCorrect={false}
        value={focusedText ?? (date ? formatDate(date) : storedText)}
        onChangeText={changeText}
        onFocus={() => setFocusedText(date ? formatNumericDate(date, datePattern) : storedText)}
        onBlur={() => setFocusedText(null)}
        errorMessage={errorMessage}
        trailing={
          <IconButton icon={CalendarDays} label={t('common.date.openCalendar', { label })} onPress={togglePicker} />
        }
      />
      {isPickerOpen ? (
        <DatePicker
          value={date ? getEarliestDay(date) : today}
          maximumDate={allowsFuture ? undefined : today}
          languageTag={languageTag}
          accentColor={colors.primary}
          onSelect={setValue}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </View>
  );
}
