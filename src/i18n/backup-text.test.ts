import { GERMAN_LOCALE, US_LOCALE } from '../../test/builders';
import { getDefaultPreferences } from '../domain/settings/settings';
import { formatFileSize, formatTimestamp } from './backup-text';
import { createLocalizer } from './localizer';

const english = createLocalizer(getDefaultPreferences(US_LOCALE), US_LOCALE);
const german = createLocalizer(getDefaultPreferences(GERMAN_LOCALE), GERMAN_LOCALE);

test.each([
  [1, '0.1 MB'],
  [12_340_000, '12.4 MB'],
  [2_000_000_000, '2 GB'],
])('formatFileSize formats %i bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(english, byteCount)).toBe(expected);
});

test('formatTimestamp shows the local time in the device locale', () => {
  expect(formatTimestamp(german, new Date(2027, 0, 8, 23, 5).toISOString())).toBe('8. Jan. 2027, 23:05');
});
