import type { Completeness } from '../domain/genetics/completeness';
import { toRoundedPercent } from '../domain/genetics/inbreeding-level';
import type { Localizer } from './localizer';

const MIN_DISPLAYED_PERCENT = 0.1;

/** Formats `coefficient` as a percentage with at most one decimal. A positive value is never rounded to 0%. */
export function formatCoi({ t }: Localizer, coefficient: number | null): string {
  if (coefficient === null) return t('genetics.tooLittleKnown');
  const percent = toRoundedPercent(coefficient);
  if (coefficient > 0 && percent === 0) return `<${t('genetics.percent', { percent: MIN_DISPLAYED_PERCENT })}`;
  return t('genetics.percent', { percent });
}

/** Returns text such as "COI 12.5%", "Litter COI 0%" or "COI: too little known". */
export function describeCoi(localizer: Localizer, coefficient: number | null, subject: 'animal' | 'litter'): string {
  const { t } = localizer;
  if (coefficient === null) return t(`genetics.coi.${subject}.unknown`);
  return t(`genetics.coi.${subject}.value`, { coi: formatCoi(localizer, coefficient) });
}

export function describeCompleteness({ t }: Localizer, completeness: Completeness): string {
  const { knownCount, totalCount, generationCount } = completeness;
  return t('genetics.completeness', { knownCount, totalCount, generationCount });
}
