import { countDaysBetween, type IsoDate } from '../dates/iso-date';
import type { PairIds } from './pair';

/** The event from which a milestone's `dayOffset` is counted. */
export const MILESTONE_ANCHORS = ['mating', 'birth'] as const;
export type MilestoneAnchor = (typeof MILESTONE_ANCHORS)[number];

export const MAX_MILESTONE_DAY_OFFSET = 400;

/** How long a missed task stays flagged. Without a limit, a new milestone would flag every past litter. */
export const MISSED_TASK_DAYS = 14;

export interface MilestoneFields {
  readonly speciesId: string;
  readonly label: string;
  readonly anchor: MilestoneAnchor;
  readonly dayOffset: number | null;
}

export interface Milestone extends MilestoneFields {
  readonly id: string;
  readonly dayOffset: number;
}

/** A mating milestone applied to one plan, or a birth milestone applied to one litter. */
export interface MilestoneTask {
  readonly milestoneId: string;
  /** The id of that plan or litter. */
  readonly ownerId: string;
  readonly label: string;
  readonly dayOffset: number;
  /** Null while the plan has no mating date. */
  readonly date: IsoDate | null;
  readonly completedDate: IsoDate | null;
}

/** A task that has a date, with the parents and the plan of its owner. */
export interface ScheduledTask extends MilestoneTask, PairIds {
  readonly date: IsoDate;
  /** Null for a litter that was recorded without a plan. */
  readonly planId: string | null;
}

export function isTaskLate({ date, completedDate }: MilestoneTask, today: IsoDate): boolean {
  return completedDate === null && date !== null && date < today && countDaysBetween(date, today) <= MISSED_TASK_DAYS;
}
