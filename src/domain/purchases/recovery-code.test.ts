import { encodeRecoveryCode, formatRecoveryCode, normalizeRecoveryCode } from './recovery-code';

test('encodeRecoveryCode maps every byte value into the alphabet', () => {
  expect(encodeRecoveryCode(Uint8Array.of(0, 10, 31, 32, 255))).toBe('0AZ0Z');
});

test('formatRecoveryCode separates groups of four characters', () => {
  expect(formatRecoveryCode('7KQ2M9XD4HTBW31C')).toBe('7KQ2-M9XD-4HTB-W31C');
});

test.each([
  ['case', '7kq2m9xd'],
  ['spaces', ' 7KQ2 M9\u00a0XD\n'],
  ['dashes', '7K-Q2–M9—XD'],
])('normalizeRecoveryCode ignores %s', (_description, text) => {
  expect(normalizeRecoveryCode(text)).toBe('7KQ2M9XD');
});

test('normalizeRecoveryCode reads ambiguous letters as digits', () => {
  expect(normalizeRecoveryCode('oOiIlL')).toBe('001111');
});
