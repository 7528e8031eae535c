import type { IsoDate } from '../dates/iso-date';
import { isIsoDate } from '../dates/partial-date';
import { isCurrencyCode, toPriceMinor } from '../sales/price';
import { parseDecimalText } from '../text/decimal-text';
import { MAX_NOTES_LENGTH } from '../validation/field-schemas';
import { parseSaleStatusWord } from './cell-words';
import type { DraftSale } from './draft-animal';
import { removeGroupSeparator } from './questions';
import { getCell, readValue, rejectCell, type RowReader } from './row-reader';

export const SALE_TARGETS = ['saleStatus', 'status', 'price', 'saleDate', 'buyerNote'] as const;

const CURRENCY_PATTERN = /R\$|[$€£]|\b[A-Z]{3}\b/;
/** The dash in `1.200,-`, which stands for `00`. */
const NO_CENTS_PATTERN = /([.,])[-–]+/;
const CURRENCY_BY_SYMBOL: Readonly<Record<string, string>> = { $: 'USD', '€': 'EUR', '£': 'GBP', R$: 'BRL' };
const DOLLAR_SIGN_CURRENCIES = ['ARS', 'AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD'];

function parseCurrency(text: string, defaultCurrency: string): string | null {
  const symbol = CURRENCY_PATTERN.exec(text.toUpperCase())?.[0] ?? '';
  if (symbol === '$' && DOLLAR_SIGN_CURRENCIES.includes(defaultCurrency)) return defaultCurrency;
  return CURRENCY_BY_SYMBOL[symbol] ?? (isCurrencyCode(symbol) ? symbol : null);
}

function parsePrice(text: string, currency: string, decimalSeparator: string): number | null {
  const amountText = text.toUpperCase().replace(CURRENCY_PATTERN, '').replace(NO_CENTS_PATTERN, '$1');
  const price = parseDecimalText(removeGroupSeparator(amountText, decimalSeparator), decimalSeparator);
  return price === null ? null : toPriceMinor(price, currency);
}

function readSaleDate(reader: RowReader): IsoDate | null {
  const date = readValue(reader, 'saleDate', reader.parseDate);
  if (date === null) return null;
  const rejected = { target: 'saleDate', text: date } as const;
  if (!isIsoDate(date)) return rejectCell(reader, rejected);
  return date > reader.context.today ? rejectCell(reader, rejected, 'futureDate') : date;
}

/** Returns null if the row says nothing about a sale. */
export function readSale(reader: RowReader): DraftSale | null {
  const { answers, defaultCurrency } = reader.context;
  const status = readValue(reader, 'saleStatus', parseSaleStatusWord) ?? parseSaleStatusWord(getCell(reader, 'status'));
  const currency =
    readValue(reader, 'currency', (text) => parseCurrency(text, defaultCurrency)) ??
    parseCurrency(getCell(reader, 'price'), defaultCurrency) ??
    defaultCurrency;
  const priceMinor = readValue(reader, 'price', (text) => parsePrice(text, currency, answers.decimalSeparator ?? '.'));
  const buyerNote = readValue(reader, 'buyerNote', (text) => (text.length <= MAX_NOTES_LENGTH ? text : null));
  const saleDate = readSaleDate(reader);
  if ((status ?? priceMinor ?? buyerNote ?? saleDate) === null) return null;
  return { status: status ?? (saleDate ? 'sold' : 'not_for_sale'), priceMinor, currency, buyerNote, saleDate };
}
