import type { Completeness } from '../domain/genetics/completeness';
import { compareWithReference, toRoundedPercent } from '../domain/genetics/inbreeding-level';
import type { Localizer } from './localizer';

const MIN_DISPLAYED_PERCENT = 0.1;

export type CoiSubject = 'animal' | 'litter';

/** Formats `fraction` with at most one decimal. A positive value is never rounded to 0%. */
export function formatPercent({ t }: Localizer, fraction: number): string {
  const percent = toRoundedPercent(fraction);
  if (fraction > 0 && percent === 0) return `<${t('genetics.percent', { percent: MIN_DISPLAYED_PERCENT })}`;
  return t('genetics.percent', { percent });
}

/** Returns text such as "12.5%" or "Too little known". */
export function formatCoi(localizer: Localizer, coefficient: number | null): string {
  return coefficient === null ? localizer.t('genetics.tooLittleKnown') : formatPercent(localizer, coefficient);
}

/** Returns text such as "COI 12.5%", "Litter COI 0%" or "COI: too little known". */
export function describeCoi(localizer: Localizer, coefficient: number | null, subject: CoiSubject): string {
  const { t } = localizer;
  if (coefficient === null) return t(`genetics.coi.${subject}.unknown`);
  return t(`genetics.coi.${subject}.value`, { coi: formatPercent(localizer, coefficient) });
}

/** Returns a sentence such as "The same as a mating of half siblings." */
export function explainCoi({ t }: Localizer, coefficient: number | null): string {
  if (coefficient === null) return t('genetics.detail.meaning.unknown');
  if (coefficient === 0) return t('genetics.detail.meaning.unrelated');
  const { mating, order } = compareWithReference(coefficient);
  return t(`genetics.detail.meaning.${order}`, { relatives: t(`genetics.detail.relatives.${mating}`) });
}

export function describeCompleteness({ t }: Localizer, completeness: Completeness): string {
  const { knownCount, totalCount, generationCount } = completeness;
  return t('genetics.completeness', { knownCount, totalCount, generationCount });
}
