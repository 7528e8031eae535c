import { getFractionDigitCount, toPriceText } from '../domain/sales/price';
import type { Localizer } from './localizer';

export type FormatPrice = (priceMinor: number, currency: string) => string;

/** The returned function keeps one `Intl.NumberFormat` per currency, because building one is slow on Hermes. */
export function createPriceFormatter({ deviceLocale }: Localizer): FormatPrice {
  const formatsByCurrency = new Map<string, Intl.NumberFormat>();
  return (priceMinor, currency) => {
    const fractionDigitCount = getFractionDigitCount(currency);
    const numberFormat =
      formatsByCurrency.get(currency) ??
      new Intl.NumberFormat(deviceLocale.languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
    formatsByCurrency.set(currency, numberFormat);
    return numberFormat.format(Number(toPriceText(priceMinor, currency)));
  };
}

/** Hermes has no `Intl.DisplayNames`, so the name is taken from a formatted amount such as "1 euro". */
export function getCurrencyName({ language }: Localizer, currency: string): string {
  const options = { style: 'currency', currency, currencyDisplay: 'name' } as const;
  const numberFormat = new Intl.NumberFormat(language, { ...options, minimumFractionDigits: 0 });
  const name = numberFormat.format(1).replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
