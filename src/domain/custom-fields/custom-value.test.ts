import { parseCustomValue } from './custom-value';

const GERMAN_FORMAT = { decimalSeparator: ',', weightUnit: 'kg', dateOrder: 'dayMonthYear', today: '2027-01-08' };

function parseText(type, text) {
  return parseCustomValue({ type, unit: 'cm', choices: ['Clear', 'Aa', 'aa'] }, text, GERMAN_FORMAT);
}

test.each([
  ['text', ' 000123456789012 ', '000123456789012'],
  ['text', '  ', null],
  ['number', '98,5', '98.5'],
  ['number', '98,5 cm', '98.5'],
  ['weight', '1,62', '1620'],
  ['date', '14.3.2025', '2025-03-14'],
  ['date', '2025', '2025'],
  ['choice', 'clear', 'Clear'],
  ['choice', 'aa', 'aa'],
  ['bool', 'Ja', 'true'],
  ['bool', 'não', 'false'],
])('a %s field stores "%s" as %p', (type, text, expected) => {
  expect(parseText(type, text)).toEqual({ value: expected });
});

test.each([
  ['number', '1.620', 'invalidNumber'],
  ['weight', 'schwer', 'invalidWeight'],
  ['date', '30.2.2025', 'invalidDate'],
  ['choice', 'AA', 'invalidChoice'],
  ['bool', 'vielleicht', 'invalidYesNo'],
])('a %s field rejects "%s" with %s', (type, text, code) => {
  expect(parseText(type, text)).toEqual({ failure: { code } });
});

test('text above 500 characters is rejected', () => {
  expect(parseText('text', 'a'.repeat(501))).toEqual({ failure: { code: 'tooLong', maxLength: 500 } });
});
