import { formatNumericDate, parseNumericDate } from './date-text';

test.each([
  ['14/03/2025', 'dayMonthYear', '2025-03-14'],
  [' 14. 3. 2025 ', 'dayMonthYear', '2025-03-14'],
  ['14032025', 'dayMonthYear', '2025-03-14'],
  ['3-14-25', 'monthDayYear', '2025-03-14'],
  ['3/14/98', 'monthDayYear', '1998-03-14'],
  ['2025-03-04', 'dayMonthYear', '2025-03-04'],
  ['20250304', 'yearMonthDay', '2025-03-04'],
  ['3/2025', 'monthDayYear', '2025-03'],
  ['2025', 'dayMonthYear', '2025'],
  ['29/02/2024', 'dayMonthYear', '2024-02-29'],
])('parseNumericDate reads "%s" in %s order as %s', (text, order, expectedDate) => {
  expect(parseNumericDate(text, order, '2027-01-08')).toBe(expectedDate);
});

test.each(['', '25', '14/03', '03/14/2025', '29/02/2025', '1/2/202', '2025-03-14-1', 'soon'])(
  'parseNumericDate rejects "%s"',
  (text) => {
    expect(parseNumericDate(text, 'dayMonthYear', '2027-01-08')).toBeNull();
  },
);

test('formatNumericDate omits an unknown day', () => {
  expect(formatNumericDate('2025-03', { order: 'dayMonthYear', separator: '.' })).toBe('03.2025');
});
