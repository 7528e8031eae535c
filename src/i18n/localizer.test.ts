import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { createLocalizer } from './localizer';

function createTestLocalizer(language, deviceLocale, dateFormat = 'device') {
  return createLocalizer({ language, dateFormat, weightUnit: 'kg' }, deviceLocale);
}

test.each([
  ['Mar 14, 2025', 'en', US_LOCALE, 'device'],
  ['14. März 2025', 'de', GERMAN_LOCALE, 'device'],
  ['14 mars 2025', 'fr', GERMAN_LOCALE, 'device'],
  ['14.03.2025', 'de', GERMAN_LOCALE, 'dayMonthYear'],
  ['14/03/2025', 'en', US_LOCALE, 'dayMonthYear'],
  ['2025-03-14', 'en', US_LOCALE, 'yearMonthDay'],
])('formats a date as %s', (expectedText, language, deviceLocale, dateFormat) => {
  expect(createTestLocalizer(language, deviceLocale, dateFormat).formatDate('2025-03-14')).toBe(expectedText);
});

test('formats a count in the device locale', () => {
  expect(createTestLocalizer('en', GERMAN_LOCALE).t('animals.count', { count: 10_000 })).toBe('10.000 animals');
});

test.each(['<b>&"', '{{name}}', '$t(common.save)', '$& $1'])('interpolates the name %s as typed', (name) => {
  expect(createTestLocalizer('en', US_LOCALE).t('animals.deletion.title', { name })).toBe(`Delete ${name}?`);
});
