import type { IsoDate } from '../dates/iso-date';
import type { PairFields, PairIds, PairPreview } from './pair';

export const MAX_LITTER_SIZE = 50;

/** The fields of a litter that the keeper edits. */
export interface LitterFields extends PairFields {
  readonly birthDate: IsoDate;
  readonly bornCount: number | null;
  readonly aliveCount: number | null;
  readonly notes: string | null;
}

export interface Litter extends LitterFields {
  readonly id: string;
  readonly planId: string | null;
  readonly bornCount: number;
  readonly aliveCount: number;
}

export type LitterSummary = Litter & PairPreview;

/** Sums over all the litters of one parent. */
export interface LitterTotals {
  readonly litterCount: number;
  readonly bornCount: number;
  readonly aliveCount: number;
}

/** The fields that a litter's animals copy from it. */
type InheritedFields = Pick<LitterFields, 'damId' | 'sireId' | 'birthDate'>;

/** Returns those of the parents and the birth date of `litter` that differ from `storedLitter`. */
export function getInheritedChanges(storedLitter: InheritedFields, litter: InheritedFields): Partial<InheritedFields> {
  const { damId, sireId, birthDate } = litter;
  return {
    ...(damId !== storedLitter.damId && { damId }),
    ...(sireId !== storedLitter.sireId && { sireId }),
    ...(birthDate !== storedLitter.birthDate && { birthDate }),
  };
}

/** Littermates share their dam. Their sires can differ, because one litter can have several. */
export function canBelongToLitter(animal: Pick<PairIds, 'damId'>, litter: Pick<PairIds, 'damId'>): boolean {
  return litter.damId === null || litter.damId === animal.damId;
}
