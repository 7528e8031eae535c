import 'react-day-picker/style.css';
import './system-controls.css';

import type { ReactElement } from 'react';
import { DayPicker } from 'react-day-picker';

import { toIsoDate, toLocalNoon } from '../../../src/domain/dates/iso-date';
import type { DatePickerProps } from '../../../src/services/date-picker';

/** An inline calendar, as on iOS. */
export function BrowserDatePicker({
  value,
  maximumDate,
  languageTag,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DayPicker
      // A typed date in another month remounts the calendar on that month.
      key={value.slice(0, 'YYYY-MM'.length)}
      className="system-calendar"
      style={{ color: accentColor }}
      mode="single"
      required
      selected={toLocalNoon(value)}
      defaultMonth={toLocalNoon(value)}
      disabled={maximumDate ? { after: toLocalNoon(maximumDate) } : false}
      weekStartsOn={1}
      formatters={{
        formatCaption: (month) => month.toLocaleDateString(languageTag, { month: 'long', year: 'numeric' }),
        formatWeekdayName: (weekday) => weekday.toLocaleDateString(languageTag, { weekday: 'short' }),
      }}
      onSelect={(date) => onSelect(toIsoDate(date))}
    />
  );
}
