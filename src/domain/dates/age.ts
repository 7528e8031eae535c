import { differenceInMonths } from 'date-fns/differenceInMonths';
import { subYears } from 'date-fns/subYears';

import { addCalendarDays, countDaysBetween, type IsoDate, toIsoDate, toLocalNoon } from './iso-date';
import { getDatePrecision, getEarliestDay, type PartialDate } from './partial-date';

export interface Age {
  readonly unit: 'days' | 'weeks' | 'months' | 'years';
  readonly count: number;
  readonly isApproximate: boolean;
}

const MAX_AGE_IN_DAYS = 13;
const MAX_AGE_IN_WEEKS = 17;
const MAX_AGE_IN_MONTHS = 23;

/** Returns the age in the unit that breeders use at that stage, or null if `birthDate` is too vague to give one. */
export function getAge(birthDate: PartialDate, today: IsoDate): Age | null {
  const precision = getDatePrecision(birthDate);
  const isApproximate = precision !== 'day';
  const startDate = getEarliestDay(birthDate);
  const endDate = getEarliestDay(today.slice(0, birthDate.length));
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < 0 || (isApproximate && dayCount === 0)) return null;

  const weekCount = Math.floor(dayCount / 7);
  if (!isApproximate && dayCount <= MAX_AGE_IN_DAYS) return { unit: 'days', count: dayCount, isApproximate };
  if (!isApproximate && weekCount <= MAX_AGE_IN_WEEKS) return { unit: 'weeks', count: weekCount, isApproximate };

  const monthCount = differenceInMonths(toLocalNoon(endDate), toLocalNoon(startDate));
  if (precision !== 'year' && monthCount <= MAX_AGE_IN_MONTHS)
    return { unit: 'months', count: monthCount, isApproximate };
  return { unit: 'years', count: Math.floor(monthCount / 12), isApproximate };
}

/** Returns the earliest birth date of an animal that is under `yearCount` years old on `today`. */
export function getEarliestBirthDate(yearCount: number, today: IsoDate): IsoDate {
  return addCalendarDays(toIsoDate(subYears(toLocalNoon(today), yearCount)), 1);
}
