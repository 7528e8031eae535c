import { type LitterFields, MAX_LITTER_SIZE } from '../../domain/breeding/litter';
import type { OffspringFields } from '../../domain/breeding/offspring';

export interface OffspringValues {
  /** Has a row for the largest litter, so that typed names survive a change of the visible row count. */
  readonly offspring: OffspringFields[];
}

export interface LitterFormValues extends LitterFields, OffspringValues {
  readonly createsOffspring: boolean;
}

export function createBlankOffspring(): OffspringFields[] {
  return Array.from({ length: MAX_LITTER_SIZE }, () => ({ name: '', sex: 'unknown' }));
}

/** Returns `count` limited to `maximum`. A blank count gives 0. */
export function clampRowCount(count: number | null, maximum: number): number {
  return Math.min(count ?? 0, maximum);
}
