import { parseNumericDate } from '../dates/date-text';
import { addCalendarDays, type IsoDate } from '../dates/iso-date';
import { isPartialDate, type PartialDate } from '../dates/partial-date';
import { toSearchKey } from '../text/search-key';

export const DAY_MONTH_ORDERS = ['dayMonthYear', 'monthDayYear'] as const;
export type DayMonthOrder = (typeof DAY_MONTH_ORDERS)[number];

/** The date that a cell stands for in each order, or null where it is not a date. */
export type DateReadings = Readonly<Record<DayMonthOrder, PartialDate | null>>;

const MONTH_NAMES = [
  'january januar janner janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz maerz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));

const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'er', 'o', 'of', 'de', 'del']);
const WEEKDAY_PATTERN = /^[a-z-]+\.?, (?=.*\d+\D+\d{4}$)/;
const TIME_PATTERN = /,?[ t]\d{1,2}:\d\d.*$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
/** Registries write an unknown day or month as zeros: `00.00.2019` or `2019-05-00`. */
const UNKNOWN_PARTS_PATTERN = /^(?:00[./-]){1,2}(?=(?:\d\d[./-])?\d{4}$)|^(\d{4}(?:-\d\d)??)(?:-00){1,2}$/;
/** The date of serial number 0 in spreadsheet programs. */
export const SERIAL_EPOCH = '1899-12-30';

/** Returns 0 unless `word` starts the name of exactly one month. */
function findMonthNumber(word: string): number {
  const matches = MONTH_NAMES.map((names) => word.length >= 3 && names.some((name) => name.startsWith(word)));
  return matches.indexOf(true) === matches.lastIndexOf(true) ? matches.indexOf(true) + 1 : 0;
}

function parseMonthNameDate(text: string, today: IsoDate): PartialDate | null {
  const [monthName, ...otherWords] = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER_WORDS.has(word));
  const [firstNumber, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!monthName || otherWords.length > 0 || !firstNumber) return null;
  return parseNumericDate([firstNumber, findMonthNumber(monthName), ...otherNumbers].join(' '), 'dayMonthYear', today);
}

/** Parses the spellings whose meaning does not depend on the order of day and month. */
function parseUnambiguousDate(text: string, today: IsoDate): PartialDate | null {
  if (/^\d{4}[.,]0$/.test(text)) return parseNumericDate(text.slice(0, 4), 'yearMonthDay', today);
  if (/^(19|20)\d{6}$/.test(text)) return parseNumericDate(text, 'yearMonthDay', today);
  if (SERIAL_NUMBER_PATTERN.test(text)) return addCalendarDays(SERIAL_EPOCH, parseInt(text, 10));
  return parseMonthNameDate(text, today);
}

export function getDateReadings(cell: string, today: IsoDate): DateReadings {
  if (isPartialDate(cell)) return { dayMonthYear: cell, monthDayYear: cell };
  const text = toSearchKey(cell)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(UNKNOWN_PARTS_PATTERN, '$1');
  const date = parseUnambiguousDate(text, today);
  return {
    dayMonthYear: date ?? parseNumericDate(text, 'dayMonthYear', today),
    monthDayYear: date ?? parseNumericDate(text, 'monthDayYear', today),
  };
}

export function isAmbiguousDate({ dayMonthYear, monthDayYear }: DateReadings): boolean {
  return dayMonthYear !== null && monthDayYear !== null && dayMonthYear !== monthDayYear;
}

/** Returns null if `cell` is not a date, or if it has two readings and `order` is undefined. */
export function parseDateCell(cell: string, order: DayMonthOrder | undefined, today: IsoDate): PartialDate | null {
  const readings = getDateReadings(cell, today);
  if (isAmbiguousDate(readings)) return order ? readings[order] : null;
  return readings.dayMonthYear ?? readings.monthDayYear;
}
