import { getDueDate, getGestation } from './gestation';

const PLAN = { status: 'pregnant', matingDate: '2026-03-01', gestationDays: 31 };

test.each([
  ['a common year', '2027-02-01', '2027-03-04'],
  ['a leap year', '2028-02-01', '2028-03-03'],
  ['the end of the year', '2026-12-14', '2027-01-14'],
])('getDueDate counts calendar days across %s', (_title, matingDate, expectedDate) => {
  expect(getDueDate(matingDate, 31)).toBe(expectedDate);
});

test('progress is the elapsed share of the gestation', () => {
  expect(getGestation({ ...PLAN, gestationDays: 32 }, '2026-03-09').progress).toBe(0.25);
});

test('progress is 1 after the due date', () => {
  expect(getGestation(PLAN, '2026-04-05').progress).toBe(1);
});

test('a plan is not overdue on its due date', () => {
  expect(getGestation(PLAN, '2026-04-01')).toMatchObject({ remainingDays: 0, isOverdue: false });
});

test('a plan is overdue on the day after its due date', () => {
  expect(getGestation(PLAN, '2026-04-02')).toMatchObject({ remainingDays: -1, isOverdue: true });
});

test.each(['planned', 'delivered', 'failed', 'cancelled'])('a %s plan has no countdown', (status) => {
  expect(getGestation({ ...PLAN, status }, '2026-04-02')).toBeNull();
});
