import { getGestation } from '../domain/breeding/gestation';
import type { Litter } from '../domain/breeding/litter';
import type { PairPreview } from '../domain/breeding/pair';
import type { Plan } from '../domain/breeding/plan';
import { getAge } from '../domain/dates/age';
import type { IsoDate } from '../domain/dates/iso-date';
import { joinDetails } from './animal-text';
import type { Localizer } from './localizer';

/** Returns "Dam × Sire". */
export function describePair({ t }: Localizer, { dam, sire }: PairPreview): string {
  return [dam, sire].map((parent) => parent?.name ?? t('common.unknown')).join(' × ');
}

/** Returns the status of `plan`, or "Overdue" after its due date. */
export function describePlanStatus({ t }: Localizer, plan: Plan, today: IsoDate): string {
  return t(getGestation(plan, today)?.isOverdue ? 'breeding.status.overdue' : `breeding.status.${plan.status}`);
}

export function describeMating({ t, formatNearDate }: Localizer, { status, matingDate }: Plan, today: IsoDate): string {
  if (matingDate === null) return t(status === 'planned' ? 'breeding.mating.notYet' : 'breeding.mating.none');

  const date = formatNearDate(matingDate, today);
  if (status === 'planned') return t('breeding.mating.plannedFor', { date });
  // A plan can fail or be cancelled before the mating takes place, so its text does not claim that it did.
  return t(status === 'failed' || status === 'cancelled' ? 'breeding.mating.dated' : 'breeding.mating.matedOn', {
    date,
  });
}

export function describeDueDate({ t, formatNearDate }: Localizer, dueDate: IsoDate, today: IsoDate): string {
  if (dueDate === today) return t('breeding.due.today');
  return t(dueDate < today ? 'breeding.due.past' : 'breeding.due.future', { date: formatNearDate(dueDate, today) });
}

/** Its spaces are non-breaking, so that both counts wrap to the next line together. */
export function describeLitterCounts({ t }: Localizer, { bornCount, aliveCount }: Litter): string {
  const counts = [t('litters.bornCount', { count: bornCount }), t('litters.aliveCount', { count: aliveCount })];
  return joinDetails(counts).replace(/ /g, '\u00a0');
}

/** Returns the age of a litter while it is counted in days or weeks, and null afterwards. */
export function describeLitterAge({ t }: Localizer, { birthDate }: Litter, today: IsoDate): string | null {
  if (birthDate === today) return t('breeding.timeline.today');

  const age = getAge(birthDate, today);
  return age?.unit === 'days' || age?.unit === 'weeks' ? t(`common.age.${age.unit}`, { count: age.count }) : null;
}
