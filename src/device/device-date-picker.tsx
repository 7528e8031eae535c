import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toIsoDate, toLocalNoon, type IsoDate } from '../domain/dates/iso-date';
import type { DatePickerComponent, DatePickerProps } from '../services/date-picker';

function toMaximumTime(maximumDate: IsoDate | undefined): Date | undefined {
  return maximumDate === undefined ? undefined : endOfDay(toLocalNoon(maximumDate));
}

function InlineDatePicker({ value, maximumDate, languageTag, accentColor, onSelect }: DatePickerProps): ReactElement {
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
function DialogDatePicker({ value, maximumDate, onSelect, onClose }: DatePickerProps): null {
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

export const DeviceDatePicker: DatePickerComponent = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
