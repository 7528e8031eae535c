import { formatDecimalText, parseDecimalText } from './decimal-text';

test.each([
  ['1.62', '.', '1.62'],
  ['1,62', ',', '1.62'],
  ['1.62', ',', '1.62'],
  ['1,62', '.', '1.62'],
  ['1,620', ',', '1.62'],
  ['0,620', '.', '0.62'],
  [',5', ',', '0.5'],
  ['7.', '.', '7'],
  [' -0012.50 ', '.', '-12.5'],
  ['-0', '.', '0'],
  ['1,234.5', '.', '1234.5'],
  ['1.234,5', ',', '1234.5'],
  ['1 234,5', ',', '1234.5'],
  ['1’234.50', '.', '1234.5'],
  ['1,234,567', '.', '1234567'],
  ['98511200345678901', '.', '98511200345678901'],
])('parseDecimalText reads "%s" with the separator "%s" as %s', (text, decimalSeparator, expected) => {
  expect(parseDecimalText(text, decimalSeparator)).toBe(expected);
});

test.each([
  ['1,620', '.'],
  ['1.620', ','],
  ['-12,500', '.'],
])('parseDecimalText rejects "%s" as ambiguous with the separator "%s"', (text, decimalSeparator) => {
  expect(parseDecimalText(text, decimalSeparator)).toBeNull();
});

test.each(['', '-', '.', 'abc', '1e3', '0x10', '1.2.3', '1,23,4', '3 8', '--1', '1-2', '9'.repeat(33)])(
  'parseDecimalText rejects "%s"',
  (text) => {
    expect(parseDecimalText(text, '.')).toBeNull();
  },
);

test('formatDecimalText uses a decimal comma without grouping', () => {
  expect(formatDecimalText('1234.5', ',')).toBe('1234,5');
});
