import {
  addCalendarDays,
  countDaysBetween,
  type IsoDate,
  type Timestamp,
  toLocalNoon,
} from '../../src/domain/dates/iso-date';
import { getEarliestDay, type PartialDate } from '../../src/domain/dates/partial-date';

/** The date that the sample data treats as today. */
const REFERENCE_DATE: IsoDate = '2027-01-08';

/** Moves `date` by the days from `REFERENCE_DATE` to `today`, so that ages stay constant. Keeps its precision. */
export function shiftDate(date: PartialDate, today: IsoDate): PartialDate {
  return addCalendarDays(getEarliestDay(date), countDaysBetween(REFERENCE_DATE, today)).slice(0, date.length);
}

export function shiftToTimestamp(date: IsoDate, today: IsoDate): Timestamp {
  return toLocalNoon(shiftDate(date, today)).toISOString();
}
