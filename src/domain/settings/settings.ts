import type { DeviceLocale } from './device-locale';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DATE_FORMATS = ['device', 'dayMonthYear', 'monthDayYear', 'yearMonthDay'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export const WEIGHT_UNITS = ['g', 'kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Generations of ancestors, excluding the animal itself. */
export const GENERATION_COUNTS = [3, 4, 5] as const;
export type GenerationCount = (typeof GENERATION_COUNTS)[number];

export interface Preferences {
  readonly language: Language;
  readonly dateFormat: DateFormat;
  readonly weightUnit: WeightUnit;
  readonly paperSize: PaperSize;
  readonly defaultGenerationCount: GenerationCount;
  readonly showCoiOnCertificate: boolean;
}

export interface BreederProfile {
  readonly breederName: string | null;
  readonly kennelName: string | null;
  readonly breederAddress: string | null;
  readonly breederContact: string | null;
  readonly logoFileName: string | null;
}

export interface Settings extends Preferences, BreederProfile {
  readonly hasCompletedOnboarding: boolean;
  readonly activeTreeId: string | null;
}

const LETTER_PAPER_REGIONS = new Set('US CA MX BZ CL CO CR GT NI PA PH PR SV VE'.split(' '));

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function getDefaultPreferences({ preferredLanguageCodes, regionCode }: DeviceLocale): Preferences {
  return {
    language: preferredLanguageCodes.find(isLanguage) ?? 'en',
    dateFormat: 'device',
    weightUnit: regionCode === 'US' ? 'lb' : 'kg',
    paperSize: regionCode !== null && LETTER_PAPER_REGIONS.has(regionCode) ? 'letter' : 'a4',
    defaultGenerationCount: 4,
    showCoiOnCertificate: false,
  };
}
