import { createNearDateFormatter } from './date-formatter';

test.each([
  ['2027-01-14', /^Thu,? 14 Jan$/],
  ['2026-12-07', /^7 Dec$/],
  ['2026-04-17', /^2026-04-17$/],
])('on 2027-01-08 the near date formatter gives %s as %s', (date, expectedPattern) => {
  expect(createNearDateFormatter('en-GB', String)(date, '2027-01-08')).toMatch(expectedPattern);
});
