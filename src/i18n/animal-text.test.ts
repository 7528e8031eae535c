import { US_LOCALE } from '../../test/builders';
import { getDefaultPreferences } from '../domain/settings/settings';
import { describeAge, joinDetails } from './animal-text';
import { createLocalizer } from './localizer';

test('joinDetails allows no line break before a separator', () => {
  expect(joinDetails(['HL-2041', 'Black'])).toBe('HL-2041\u00a0· Black');
});

test('describeAge calls an animal that was born today a newborn', () => {
  const localizer = createLocalizer(getDefaultPreferences(US_LOCALE), US_LOCALE);

  expect(describeAge(localizer, { birthDate: '2027-01-08', isDeceased: false }, '2027-01-08')).toBe('Newborn');
});
