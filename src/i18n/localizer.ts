import { type DatePattern, joinDateParts } from '../domain/dates/date-text';
import type { IsoDate } from '../domain/dates/iso-date';
import type { PartialDate } from '../domain/dates/partial-date';
import type { DeviceLocale } from '../domain/settings/device-locale';
import type { Language, Preferences, WeightUnit } from '../domain/settings/settings';
import { createDateFormatter, createNearDateFormatter, getDatePattern } from './date-formatter';
import { createTranslator, type Translate } from './translator';

/** Translates and formats for one combination of preferences and device locale. */
export interface Localizer {
  readonly language: Language;
  /** The BCP 47 tag for month and weekday names, which are always in `language`. */
  readonly languageTag: string;
  readonly deviceLocale: DeviceLocale;
  readonly weightUnit: WeightUnit;
  /** The pattern in which the keeper types dates. */
  readonly datePattern: DatePattern;
  /** `datePattern` as text, such as `DD/MM/YYYY`. */
  readonly dateHint: string;
  readonly t: Translate;
  readonly formatDate: (date: PartialDate) => string;
  /** A shorter form of `formatDate` for schedules. A numeric date format is not shortened. */
  readonly formatNearDate: (date: IsoDate, today: IsoDate) => string;
  readonly formatNumber: (value: number) => string;
}

export type LocalizerPreferences = Pick<Preferences, 'language' | 'dateFormat' | 'weightUnit'>;

function getLanguageTag(language: Language, { languageTag, regionCode }: DeviceLocale): string {
  if (languageTag.split('-')[0] === language) return languageTag;
  return regionCode ? `${language}-${regionCode}` : language;
}

export function createLocalizer(
  { language, dateFormat, weightUnit }: LocalizerPreferences,
  deviceLocale: DeviceLocale,
): Localizer {
  const languageTag = getLanguageTag(language, deviceLocale);
  const datePattern = getDatePattern(dateFormat, deviceLocale.languageTag);
  const numberFormat = new Intl.NumberFormat(deviceLocale.languageTag);
  const formatters = {
    formatDate: createDateFormatter(dateFormat, datePattern, languageTag),
    formatNumber: (value: number): string => numberFormat.format(value),
  };
  const formatNearDate =
    dateFormat === 'device' ? createNearDateFormatter(languageTag, formatters.formatDate) : formatters.formatDate;
  const t = createTranslator(language, formatters);
  const dateHint = joinDateParts(
    { day: t('common.date.dayHint'), month: t('common.date.monthHint'), year: t('common.date.yearHint') },
    datePattern,
  );
  return { language, languageTag, deviceLocale, weightUnit, datePattern, dateHint, t, formatNearDate, ...formatters };
}
