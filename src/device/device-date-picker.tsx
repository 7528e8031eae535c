import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { type IsoDate, toIsoDate, toLocalNoon } from '../domain/dates/iso-date';
import type { DatePickerProps } from '../services/date-picker';

function toMaximumTime(maximumDate: IsoDate | undefined): Date | undefined {
  return maximumDate === undefined ? undefined : endOfDay(toLocalNoon(maximumDate));
}

export function InlineDatePicker({
  value,
  maximumDate,
  languageTag,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      maximumDate={toMaximumTime(maximumDate)}
      locale={languageTag}
      accentColor={accentColor}
      style={styles.calendar}
      onValueChange={(_event, time) => onSelect(toIsoDate(time))}
    />
  );
}

/** Uses the imperative API, because the component resets the open dialog's selection whenever a callback changes. */
export function DialogDatePicker({ value, maximumDate, onSelect, onClose }: DatePickerProps): null {
  const closePicker = useEffectEvent((selectedTime?: Date) => {
    if (selectedTime) onSelect(toIsoDate(selectedTime));
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      maximumDate: toMaximumTime(maximumDate),
      onValueChange: (_event, time) => closePicker(time),
      onDismiss: () => closePicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
