import { type } from 'arktype';

import type { IsoDate } from '../dates/iso-date';
import { ValidationError } from '../failures/failure';
import { formatDecimalText, parseDecimalText } from '../text/decimal-text';
import { createOptionalTextSchema, MAX_NOTES_LENGTH, optionalIsoDateSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { isCurrencyCode, toPriceMinor, toPriceText } from './price';
import type { SaleDetails } from './sale';

const EXAMPLE_PRICE_MINOR = 4550;

export interface SaleDetailsInput extends Omit<SaleDetails, 'priceMinor'> {
  /** As typed, in major units. */
  readonly priceText: string | null;
}

const saleDetailsSchema = type({
  '+': 'delete',
  priceText: createOptionalTextSchema(Infinity),
  currency: type('string').narrow(isCurrencyCode),
  buyerNote: createOptionalTextSchema(MAX_NOTES_LENGTH),
  saleDate: optionalIsoDateSchema,
});

function parsePriceText(priceText: string, currency: string, decimalSeparator: string): number {
  const price = parseDecimalText(priceText, decimalSeparator);
  const priceMinor = price === null ? null : toPriceMinor(price, currency);
  if (priceMinor !== null) return priceMinor;
  const example = formatDecimalText(toPriceText(EXAMPLE_PRICE_MINOR, currency), decimalSeparator);
  throw new ValidationError({ field: 'priceText', failure: { code: 'invalidPrice', currency, example } });
}

export function parseSaleDetails(input: SaleDetailsInput, decimalSeparator: string, today: IsoDate): SaleDetails {
  const { priceText, ...details } = parseInput(saleDetailsSchema, input);
  const priceMinor = priceText === null ? null : parsePriceText(priceText, details.currency, decimalSeparator);
  if (details.saleDate !== null && details.saleDate > today) {
    throw new ValidationError({ field: 'saleDate', failure: { code: 'dateInFuture' } });
  }
  return { ...details, priceMinor };
}

/** Returns input that `parseSaleDetails` reads back as the same details. */
export function toSaleDetailsInput(
  { priceMinor, currency, buyerNote, saleDate }: SaleDetails,
  decimalSeparator: string,
): SaleDetailsInput {
  const priceText = priceMinor === null ? '' : formatDecimalText(toPriceText(priceMinor, currency), decimalSeparator);
  return { priceText, currency, buyerNote, saleDate };
}
