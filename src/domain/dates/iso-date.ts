import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string comparison is chronological. */
export type IsoDate = string;

/** A UTC instant as returned by `Date.prototype.toISOString`. */
export type Timestamp = string;

/** Returns the calendar date of `time` in the device's time zone. */
export function toIsoDate(time: Date): IsoDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns noon of `date` in the device's time zone. Unlike midnight, no daylight-saving change skips noon. */
export function toLocalNoon(date: IsoDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalNoon(date), dayCount));
}

/** Returns a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}
