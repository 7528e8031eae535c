// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { PartialDate } from '../domain/dates/partial-date';
import type { Language } from '../domain/settings/settings';
import { de } from './catalogs/de/catalog';
import { type Catalog, en } from './catalogs/en/catalog';
import { es } from './catalogs/es/catalog';
import { fr } from './catalogs/fr/catalog';
import { it } from './catalogs/it/catalog';
import { nl } from './catalogs/nl/catalog';
import { pt } from './catalogs/pt/catalog';

export const CATALOGS: Record<Language, Catalog> = { en, de, fr, es, it, pt, nl };

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string ? WithoutPluralSuffix<Key> : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** The dot-separated path of a message in the English catalog. */
export type MessageKey = KeyPath<Catalog>;

/** A `count` parameter selects the plural form. */
export type Translate = (key: MessageKey, parameters?: Readonly<Record<string, string | number>>) => string;

/** The formats that a message names in a placeholder: `{{count, number}}` and `{{birthDate, date}}`. */
interface PlaceholderFormatters {
  readonly formatNumber: (value: number) => string;
  readonly formatDate: (date: PartialDate) => string;
}

/** Returns "de Barley" or "d’Aria", for the French placeholder `{{name, withDe}}`. */
function prependDe(name: string): string {
  return /^[aeiouæœ]/i.test(name.normalize('NFD')) ? `d’${name}` : `de ${name}`;
}

/** Logs instead of throwing, which fails a test but does not crash a screen. */
function reportMissingKey(key: string): string {
  console.error(`The catalog has no message with the key ${key}.`);
  return key;
}

function reportMissingParameter(message: string, [placeholder]: RegExpExecArray): string {
  console.error(`No parameter fills ${placeholder} in "${message}".`);
  return '';
}

/**
 * Returns a function that selects the key suffix for a count. i18next's own selection would require a `_many` form
 * for millions in four languages.
 */
function createPluralSelector(language: Language): (count: number) => 'one' | 'other' {
  // Brazilians write "0 animais". CLDR has that rule under pt-PT, and a singular 0 under pt.
  const pluralRules = new Intl.PluralRules(language === 'pt' ? 'pt-PT' : language);
  return (count) => (pluralRules.select(count) === 'one' ? 'one' : 'other');
}

export function createTranslator(language: Language, { formatNumber, formatDate }: PlaceholderFormatters): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // Messages are plain text. The code that builds HTML escapes them.
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: reportMissingKey,
    missingInterpolationHandler: reportMissingParameter,
  });
  i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
  i18n.services.formatter?.add('date', (date: PartialDate) => formatDate(date));
  i18n.services.formatter?.add('withDe', prependDe);
  const selectPluralForm = createPluralSelector(language);
  // A list repeats its fixed messages in every row, and without a JIT each lookup in i18next is slow.
  const fixedMessages: Partial<Record<MessageKey, string>> = {};

  return (key, parameters) => {
    if (!parameters) return (fixedMessages[key] ??= i18n.t(key));
    const { count } = parameters;
    return i18n.t(key, {
      replace: parameters,
      context: typeof count === 'number' ? selectPluralForm(count) : undefined,
    });
  };
}
