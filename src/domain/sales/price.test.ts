import { US_LOCALE } from '../../../test/builders';
import { CURRENCY_CODES, getDefaultCurrency, toPriceMinor, toPriceText } from './price';

test.each([
  ['19.99', 'EUR', 1999],
  ['45.5', 'GBP', 4550],
  ['0', 'USD', 0],
  ['5000', 'JPY', 5000],
  ['1.25', 'KWD', 1250],
  ['1500.2', 'MGA', 150020],
  ['80.4', 'MRU', 8040],
])('%s %s is %d minor units', (price, currency, expectedMinor) => {
  expect(toPriceMinor(price, currency)).toBe(expectedMinor);
});

test.each([
  ['-5', 'EUR'],
  ['1.005', 'EUR'],
  ['10.5', 'JPY'],
  ['100000000000', 'USD'],
])('%s %s is not a price', (price, currency) => {
  expect(toPriceMinor(price, currency)).toBeNull();
});

test('the text of a price parses back in every currency', () => {
  const amounts = CURRENCY_CODES.map((currency) => toPriceMinor(toPriceText(12345, currency), currency));

  expect(new Set(amounts)).toEqual(new Set([12345]));
});

test.each([
  ['CHF', 'CHF'],
  ['DEM', 'USD'],
  [null, 'USD'],
])('the device currency %s gives the default %s', (currencyCode, expectedCurrency) => {
  expect(getDefaultCurrency({ ...US_LOCALE, currencyCode })).toBe(expectedCurrency);
});
