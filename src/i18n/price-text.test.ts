import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { getDefaultPreferences } from '../domain/settings/settings';
import { createLocalizer } from './localizer';
import { createPriceFormatter, getCurrencyName } from './price-text';

const english = createLocalizer(getDefaultPreferences(US_LOCALE), US_LOCALE);
const german = createLocalizer(getDefaultPreferences(GERMAN_LOCALE), GERMAN_LOCALE);

test.each([
  ['USD', '$1,234.56'],
  ['JPY', '¥123,456'],
  ['KWD', 'KWD\u00a0123.456'],
  ['MGA', 'MGA\u00a01,234.56'],
  ['MRU', 'MRU\u00a01,234.56'],
])('formats 123456 minor units of %s as %s', (currency, expectedText) => {
  expect(createPriceFormatter(english)(123456, currency)).toBe(expectedText);
});

test('formats a price in the device locale', () => {
  expect(createPriceFormatter(german)(123456, 'EUR')).toBe('1.234,56\u00a0€');
});

test('names a currency in the language of the app', () => {
  expect(getCurrencyName(german, 'CHF')).toBe('Schweizer Franken');
});
