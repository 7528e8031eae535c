import { getInbreedingLevel, type InbreedingLevel } from '../../domain/genetics/inbreeding-level';
import type { Tone } from '../../ui/tokens';

const TONE_BY_LEVEL: Readonly<Record<InbreedingLevel, Tone>> = {
  unknown: 'neutral',
  low: 'primary',
  moderate: 'warning',
  high: 'danger',
};

export function getCoiTone(coefficient: number | null): Tone {
  return TONE_BY_LEVEL[getInbreedingLevel(coefficient)];
}
