import type { IsoDate } from './iso-date';
import { isPartialDate, type PartialDate } from './partial-date';

export type DateOrder = 'dayMonthYear' | 'monthDayYear' | 'yearMonthDay';

export interface DatePattern {
  readonly order: DateOrder;
  readonly separator: string;
}

type DatePart = 'year' | 'month' | 'day';
type DateParts = Partial<Record<DatePart, string>>;

const PARTS_BY_ORDER: Record<DateOrder, readonly DatePart[]> = {
  dayMonthYear: ['day', 'month', 'year'],
  monthDayYear: ['month', 'day', 'year'],
  yearMonthDay: ['year', 'month', 'day'],
};

/** Joins the parts that are present, in the order of `pattern`. */
export function joinDateParts(parts: DateParts, { order, separator }: DatePattern): string {
  return PARTS_BY_ORDER[order].flatMap((part) => parts[part] ?? []).join(separator);
}

export function formatNumericDate(date: PartialDate, pattern: DatePattern): string {
  const [year, month, day] = date.split('-');
  return joinDateParts({ year, month, day }, pattern);
}

/** Splits `text` at its separators, or eight digits without separators by `order`. */
function splitDateText(text: string, order: DateOrder): string[] {
  const compactPattern = order === 'yearMonthDay' ? /^(\d{4})(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4})$/;
  return compactPattern.exec(text)?.slice(1) ?? text.split(/[\s.,/-]+/).filter((token) => token !== '');
}

function assignDateParts(tokens: readonly string[], order: DateOrder): DateParts {
  const [first, second, third] = tokens;
  if (first?.length === 4) return { year: first, month: second, day: third };
  if (tokens.length === 2 && second?.length === 4) return { year: second, month: first };
  return tokens.length === 3
    ? Object.fromEntries(PARTS_BY_ORDER[order].map((part, index) => [part, tokens[index]]))
    : {};
}

/** Returns the latest year that ends in `twoDigitYear` and is at most one year after `today`. */
function expandYear(twoDigitYear: string, today: IsoDate): string {
  const latestYear = Number(today.slice(0, 4)) + 1;
  return String(latestYear - ((latestYear - Number(twoDigitYear)) % 100));
}

/**
 * Parses a numeric date, a month with its year, or a year alone. Text that starts with a four-digit year is read as
 * year, month, day whatever `order` is. Returns null if `text` is not a date.
 */
export function parseNumericDate(text: string, order: DateOrder, today: IsoDate): PartialDate | null {
  const tokens = splitDateText(text.trim(), order);
  const { year, month, day } = assignDateParts(tokens, order);
  if (year === undefined || tokens.length > 3) return null;

  const fullYear = year.length === 2 ? expandYear(year, today) : year;
  const date = joinDateParts(
    { year: fullYear, month: month?.padStart(2, '0'), day: day?.padStart(2, '0') },
    { order: 'yearMonthDay', separator: '-' },
  );
  return isPartialDate(date) ? date : null;
}
