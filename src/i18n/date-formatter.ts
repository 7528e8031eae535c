import { type DateOrder, type DatePattern, formatNumericDate } from '../domain/dates/date-text';
import { countDaysBetween, type IsoDate, toLocalNoon } from '../domain/dates/iso-date';
import { getDatePrecision, getEarliestDay, type PartialDate } from '../domain/dates/partial-date';
import type { DateFormat } from '../domain/settings/settings';

/** Reads the order and the separator from a formatted date whose day, month and year differ. */
function getDevicePattern(deviceLanguageTag: string): DatePattern {
  const sampleText = new Intl.DateTimeFormat(deviceLanguageTag, {
    // Without explicit fields, Hermes on iOS shortens the year to two digits.
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
  }).format(toLocalNoon('2033-11-22'));
  let order: DateOrder = 'dayMonthYear';
  if (sampleText.startsWith('11')) order = 'monthDayYear';
  if (sampleText.startsWith('2033')) order = 'yearMonthDay';
  return { order, separator: /[./-]/.exec(sampleText)?.[0] ?? '/' };
}

export function getDatePattern(dateFormat: DateFormat, deviceLanguageTag: string): DatePattern {
  if (dateFormat === 'yearMonthDay') return { order: dateFormat, separator: '-' };
  const devicePattern = getDevicePattern(deviceLanguageTag);
  if (dateFormat === 'device' || dateFormat === devicePattern.order) return devicePattern;
  return { order: dateFormat, separator: '/' };
}

/**
 * Returns a function that formats a calendar date with `options`. It formats in UTC, because a `DateTimeFormat`
 * keeps the time zone of its creation while the device's zone can change.
 */
export function createCalendarFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): (date: PartialDate) => string {
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  return (date) => dateTimeFormat.format(new Date(`${getEarliestDay(date)}T12:00:00Z`));
}

/** The `device` format names the month. The other formats are numeric. */
export function createDateFormatter(
  dateFormat: DateFormat,
  pattern: DatePattern,
  languageTag: string,
): (date: PartialDate) => string {
  if (dateFormat !== 'device') return (date) => formatNumericDate(date, pattern);

  const formattersByPrecision = {
    day: createCalendarFormatter(languageTag, { year: 'numeric', month: 'short', day: 'numeric' }),
    month: createCalendarFormatter(languageTag, { year: 'numeric', month: 'short' }),
    year: String,
  };
  return (date) => formattersByPrecision[getDatePrecision(date)](date);
}

const MAX_DAYS_WITHOUT_YEAR = 180;
const MAX_DAYS_WITH_WEEKDAY = 6;

/** Returns a formatter that omits the year of a date near `today`, and adds the weekday to one in the coming week. */
export function createNearDateFormatter(
  languageTag: string,
  formatDate: (date: PartialDate) => string,
): (date: IsoDate, today: IsoDate) => string {
  const formatDayAndMonth = createCalendarFormatter(languageTag, { month: 'short', day: 'numeric' });
  const formatWithWeekday = createCalendarFormatter(languageTag, { weekday: 'short', month: 'short', day: 'numeric' });
  return (date, today) => {
    const dayCount = countDaysBetween(today, date);
    if (Math.abs(dayCount) > MAX_DAYS_WITHOUT_YEAR) return formatDate(date);
    return dayCount >= 0 && dayCount <= MAX_DAYS_WITH_WEEKDAY ? formatWithWeekday(date) : formatDayAndMonth(date);
  };
}
