import { createNearDateFormatter, getDatePattern } from './date-formatter';

test.each([
  ['2027-01-14', /^Thu,? 14 Jan$/],
  ['2026-12-07', /^7 Dec$/],
  ['2026-04-17', /^2026-04-17$/],
])('on 2027-01-08 the near date formatter gives %s as %s', (date, expectedPattern) => {
  expect(createNearDateFormatter('en-GB', String)(date, '2027-01-08')).toMatch(expectedPattern);
});

test('reads a year-first pattern from an engine whose default format has a two-digit year', () => {
  const { DateTimeFormat } = Intl;
  const defaultOptions = { year: '2-digit', month: 'numeric', day: 'numeric' };
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (languageTag, options) => new DateTimeFormat(languageTag, { ...defaultOptions, ...options }),
    );

  expect(getDatePattern('device', 'sv-SE')).toEqual({ order: 'yearMonthDay', separator: '-' });
});
