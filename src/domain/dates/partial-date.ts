import type { IsoDate } from './iso-date';

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: a date known to the year, the month or the day. */
export type PartialDate = string;

export type DatePrecision = 'year' | 'month' | 'day';

const PARTIAL_DATE_PATTERN = /^[12]\d{3}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/;

export function getDatePrecision(date: PartialDate): DatePrecision {
  if (date.length === 'YYYY'.length) return 'year';
  return date.length === 'YYYY-MM'.length ? 'month' : 'day';
}

/** Returns the first day that `date` can stand for. */
export function getEarliestDay(date: PartialDate): IsoDate {
  return `${date}-01-01`.slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the last day that `date` can stand for. */
export function getLatestDay(date: PartialDate): IsoDate {
  const precision = getDatePrecision(date);
  if (precision === 'day') return date;
  if (precision === 'year') return `${date}-12-31`;
  // Day 0 of the following month is the last day of this month.
  const dayCount = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0)).getUTCDate();
  return `${date}-${dayCount}`;
}

export function isPartialDate(text: string): boolean {
  return PARTIAL_DATE_PATTERN.test(text) && text <= getLatestDay(text.slice(0, 'YYYY-MM'.length));
}

export function isIsoDate(text: string): boolean {
  return isPartialDate(text) && getDatePrecision(text) === 'day';
}

/** Returns whether some day within `firstDate` is before some day within `secondDate`. */
export function canBeBefore(firstDate: PartialDate, secondDate: PartialDate): boolean {
  return getEarliestDay(firstDate) < getLatestDay(secondDate);
}

/** Returns whether every day within `firstDate` is after every day within `secondDate`. */
export function isCertainlyAfter(firstDate: PartialDate, secondDate: PartialDate): boolean {
  return getEarliestDay(firstDate) > getLatestDay(secondDate);
}
