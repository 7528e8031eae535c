import { dinero, type DineroCurrency, toDecimal, toSnapshot, transformScale } from 'dinero.js';
import * as dineroCurrencies from 'dinero.js/currencies';

import type { DeviceLocale } from '../settings/device-locale';
import type { Decimal } from '../text/decimal-text';

const FALLBACK_CURRENCY = 'USD';

/** With at most 4 fraction digits, 11 integer digits keep every price a safe integer. */
const PRICE_PATTERN = /^(\d{1,11})(?:\.(\d+))?$/;

/** dinero.js divides MGA and MRU into fifths, which its `toDecimal` rejects. ISO 4217 gives both two decimal digits. */
function toDecimalCurrency(currency: DineroCurrency<number>): DineroCurrency<number> {
  return currency.base === 10 ? currency : { ...currency, base: 10, exponent: 2 };
}

const CURRENCIES_BY_CODE: ReadonlyMap<string, DineroCurrency<number>> = new Map(
  Object.values(dineroCurrencies).map((currency) => [currency.code, toDecimalCurrency(currency)]),
);

/** The ISO 4217 codes in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...CURRENCIES_BY_CODE.keys()].sort();

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

function getCurrency(code: string): DineroCurrency<number> {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new Error(`currency "${code}" is not an ISO 4217 code.`);
  return currency;
}

export function getDefaultCurrency({ currencyCode }: DeviceLocale): string {
  return currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
}

/** Returns 2 for EUR, 0 for JPY and 3 for KWD. */
export function getFractionDigitCount(currency: string): number {
  return getCurrency(currency).exponent;
}

/** Returns `price` in minor units, or null if it is negative, too large or more precise than `currency` allows. */
export function toPriceMinor(price: Decimal, currency: string): number | null {
  const [, integerDigits, fractionDigits = ''] = PRICE_PATTERN.exec(price) ?? [];
  const fractionDigitCount = getFractionDigitCount(currency);
  if (integerDigits === undefined || fractionDigits.length > fractionDigitCount) return null;
  const amount = Number(integerDigits + fractionDigits);
  const money = dinero({ amount, currency: getCurrency(currency), scale: fractionDigits.length });
  return toSnapshot(transformScale(money, fractionDigitCount)).amount;
}

/** Returns the price in major units with a point and all fraction digits of `currency`, such as `45.50`. */
export function toPriceText(priceMinor: number, currency: string): string {
  return toDecimal(dinero({ amount: priceMinor, currency: getCurrency(currency) }));
}
