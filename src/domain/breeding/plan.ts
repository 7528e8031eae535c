import type { IsoDate, Timestamp } from '../dates/iso-date';
import type { PairFields, PairPreview } from './pair';
import type { PlanStatus } from './plan-status';

/** The fields of a plan that the keeper edits. */
export interface PlanFields extends PairFields {
  /** The intended date while the status is `planned`, and the actual date afterwards. */
  readonly matingDate: IsoDate | null;
  /** Null selects the default of the dam's species. */
  readonly gestationDays: number | null;
  readonly hasReminder: boolean;
}

export interface Plan extends PlanFields {
  readonly id: string;
  readonly status: PlanStatus;
  readonly gestationDays: number;
  /** The litter whose `planId` is this plan. */
  readonly litterId: string | null;
  readonly createdAt: Timestamp;
}

export type PlanSummary = Plan & PairPreview;
