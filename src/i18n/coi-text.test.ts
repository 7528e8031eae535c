import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { formatCoi } from './coi-text';
import { createLocalizer } from './localizer';

const PREFERENCES = { language: 'en', dateFormat: 'device', weightUnit: 'kg' };

test.each([
  [0, '0%'],
  [0.0001, '<0.1%'],
  [0.015625, '1.6%'],
  [0.25, '25%'],
  [null, 'Too little known'],
])('formats %s as %s', (coefficient, expected) => {
  expect(formatCoi(createLocalizer(PREFERENCES, US_LOCALE), coefficient)).toBe(expected);
});

test('formats a German percentage', () => {
  expect(formatCoi(createLocalizer({ ...PREFERENCES, language: 'de' }, GERMAN_LOCALE), 0.125)).toBe('12,5\u00a0%');
});
