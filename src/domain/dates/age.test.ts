import { getAge, getEarliestBirthDate } from './age';

test.each([
  ['2027-01-08', { unit: 'days', count: 0, isApproximate: false }],
  ['2026-10-02', { unit: 'weeks', count: 14, isApproximate: false }],
  ['2025-03-14', { unit: 'months', count: 21, isApproximate: false }],
  ['2024-01-09', { unit: 'years', count: 2, isApproximate: false }],
  ['2024-01-08', { unit: 'years', count: 3, isApproximate: false }],
  ['2026-05', { unit: 'months', count: 8, isApproximate: true }],
  ['2021', { unit: 'years', count: 6, isApproximate: true }],
  ['2027', null],
])('getAge of %s on 2027-01-08 is %j', (birthDate, expectedAge) => {
  expect(getAge(birthDate, '2027-01-08')).toEqual(expectedAge);
});

test('getEarliestBirthDate excludes an animal that reaches the age today', () => {
  expect(getEarliestBirthDate(10, '2027-01-08')).toBe('2017-01-09');
});
