import { execFileSync } from 'node:child_process';

// A Jest worker cannot change its own time zone, so each case runs in a child process.
test.each([
  ['UTC-11', 'Pacific/Pago_Pago'],
  ['UTC+14', 'Pacific/Kiritimati'],
])('a saved date is the same day in %s', (_offset, timeZone) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./print-saved-date.ts')], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(output).toBe('14 Mar 2025\n14 Mar 2025\n');
});
