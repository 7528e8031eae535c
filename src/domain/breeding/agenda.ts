import { addCalendarDays, type IsoDate } from '../dates/iso-date';
import { sortByDate } from '../dates/sort-by-date';
import { getTargetDate } from './gestation';
import type { LitterSummary } from './litter';
import { MISSED_TASK_DAYS, type ScheduledTask } from './milestone';
import type { PlanSummary } from './plan';

/** "This week" is today and this many following days. */
const LOOKAHEAD_DAYS = 6;

/** Sorts after every real date. */
const LAST_DATE: IsoDate = '9999-12-31';

/** An active plan or a litter, with its tasks of this week. */
export type AgendaEntry = { readonly tasks: readonly ScheduledTask[] } & (
  { readonly kind: 'plan'; readonly record: PlanSummary } | { readonly kind: 'litter'; readonly record: LitterSummary }
);

/** Each list has its most urgent entry first. */
export interface Agenda {
  readonly thisWeek: readonly AgendaEntry[];
  readonly later: readonly AgendaEntry[];
  readonly activePlanCount: number;
}

/** Returns the inclusive range of the dates whose tasks the agenda shows. */
export function getAgendaRange(today: IsoDate): { startDate: IsoDate; endDate: IsoDate } {
  return { startDate: addCalendarDays(today, -MISSED_TASK_DAYS), endDate: addCalendarDays(today, LOOKAHEAD_DAYS) };
}

/** A missed task counts as due `today`, so that an overdue birth stays above it. */
function getUrgencyDate(entry: AgendaEntry, today: IsoDate): IsoDate {
  const targetDate = entry.kind === 'plan' ? getTargetDate(entry.record) : null;
  return entry.tasks
    .map(({ date }) => (date < today ? today : date))
    .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate), targetDate ?? LAST_DATE);
}

export function createAgenda(entries: readonly AgendaEntry[], today: IsoDate): Agenda {
  const { endDate } = getAgendaRange(today);
  const datedEntries = sortByDate(entries.map((entry) => ({ ...entry, date: getUrgencyDate(entry, today) })));
  return {
    thisWeek: datedEntries.filter(({ date }) => date <= endDate),
    later: datedEntries.filter(({ date }) => date > endDate),
    activePlanCount: entries.filter(({ kind }) => kind === 'plan').length,
  };
}
