import type { AnimalSummary } from '../domain/animals/animal';
import { getAge } from '../domain/dates/age';
import type { IsoDate } from '../domain/dates/iso-date';
import type { Localizer } from './localizer';

/** Joins the parts that have text with a middle dot. A no-break space keeps the dot from starting a line. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Replaces each space with a no-break space, for a date or an age that must stay on one line. */
export function preventLineBreaks(text: string | null): string | null {
  return text?.replace(/ /g, '\u00a0') ?? null;
}

/** Returns "Deceased", the age of a living animal, or null if its age is unknown. */
export function describeAge(
  { t }: Localizer,
  { birthDate, isDeceased }: Pick<AnimalSummary, 'birthDate' | 'isDeceased'>,
  today: IsoDate,
): string | null {
  if (isDeceased) return t('animals.field.isDeceased');
  const age = birthDate ? getAge(birthDate, today) : null;
  if (!age) return null;
  if (birthDate === today) return t('litters.newborn');
  const ageText = t(`common.age.${age.unit}`, { count: age.count });
  return age.isApproximate ? t('common.age.approximate', { age: ageText }) : ageText;
}

/** Returns the details that distinguish animals with the same name. */
export function describeIdentity({ formatDate }: Localizer, animal: AnimalSummary): string {
  return joinDetails([
    animal.registrationNo,
    preventLineBreaks(animal.birthDate && formatDate(animal.birthDate)),
    animal.color ?? animal.breed,
  ]);
}
