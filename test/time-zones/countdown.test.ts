import { execFileSync } from 'node:child_process';

test.each([
  ['a 23-hour day', 'Europe/London', '2027-03-01', '2027-03-29', '2027-04-01 3'],
  ['a 25-hour day', 'America/New_York', '2027-10-20', '2027-11-08', '2027-11-20 12'],
  ['a day without midnight', 'America/Santiago', '2027-08-20', '2027-09-05', '2027-09-20 15'],
])('the countdown counts calendar days across %s in %s', (_title, timeZone, matingDate, currentDate, expectedLine) => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./print-countdown.ts'), matingDate, currentDate],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );

  expect(output).toBe(`${expectedLine}\n${expectedLine}\n`);
});
