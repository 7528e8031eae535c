import { parseDateCell } from './date-cell';

const TODAY = '2027-01-08';

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  '14.03.2025',
  '3/14/2025',
  '14-03-25',
  '14 Mar 2025',
  '14-Mar-25',
  '14MAR2025',
  'March 14th, 2025',
  'Friday, March 14, 2025',
  '14. März 2025',
  '14 mars 2025',
  '14 de marzo de 2025',
  '14 de março de 2025',
  '14 mrt 2025',
  '2025-03-14T00:00:00Z',
  '3/14/2025 12:00 AM',
  '45730',
  '45730.5',
])('parseDateCell reads %s without an order', (cell) => {
  expect(parseDateCell(cell, undefined, TODAY)).toBe('2025-03-14');
});

test.each([
  ['2021', '2021'],
  ['2021.0', '2021'],
  ['00.00.2021', '2021'],
  ['2021-00-00', '2021'],
  ['00.03.2021', '2021-03'],
  ['2021-03-00', '2021-03'],
  ['03/2021', '2021-03'],
  ['juillet 2021', '2021-07'],
])('parseDateCell keeps the precision of %s', (cell, expected) => {
  expect(parseDateCell(cell, undefined, TODAY)).toBe(expected);
});

test.each(['spring', '31/02/2025', '14/03', 'Mar-25', '14 jui 2025', '7'])('parseDateCell rejects %s', (cell) => {
  expect(parseDateCell(cell, 'dayMonthYear', TODAY)).toBeNull();
});

test.each([
  ['dayMonthYear', '2024-09-02'],
  ['monthDayYear', '2024-02-09'],
  [undefined, null],
])('parseDateCell reads 02/09/2024 with the order %s', (order, expected) => {
  expect(parseDateCell('02/09/2024', order, TODAY)).toBe(expected);
});
