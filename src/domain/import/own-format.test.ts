import fc from 'fast-check';

import {
  decodeCustomHeader,
  decodeTagNames,
  encodeCustomHeader,
  encodeDecimal,
  encodeTagNames,
  escapeFormula,
  getPortableId,
  unescapeFormula,
} from './own-format';

const specialText = fc.string({ unit: fc.constantFrom(..."'=+-@\\,;a"), minLength: 1 });

test.each(['=1+1', '+49 30', '-5', '@home'])('escapeFormula makes %s text', (text) => {
  expect(escapeFormula(text)).toBe(`'${text}`);
});

test('unescapeFormula reverses escapeFormula', () => {
  fc.assert(
    fc.property(specialText, (text) => unescapeFormula(escapeFormula(text)) === text),
    { seed: 1 },
  );
});

test('decodeTagNames reverses encodeTagNames', () => {
  fc.assert(
    fc.property(fc.array(specialText), (tagNames) => {
      expect(decodeTagNames(encodeTagNames(tagNames))).toEqual(tagNames);
    }),
    { seed: 1 },
  );
});

test('decodeCustomHeader reverses encodeCustomHeader', () => {
  const field = {
    label: 'Coat {x}',
    species: 'rabbit',
    type: 'choice',
    unit: null,
    choices: ['Rex', '"Satin"'],
    showOnCertificate: true,
  };
  expect(decodeCustomHeader(encodeCustomHeader(field))).toEqual(field);
});

test.each([
  ['12.5', ',', '12,5'],
  ['1587.573', '.', '1587.573'],
  ['1.234', '.', '1.2340'],
  ['-1.234', ',', '-1,2340'],
])('encodeDecimal writes %s with "%s" as %s', (decimal, decimalSeparator, expected) => {
  expect(encodeDecimal(decimal, decimalSeparator)).toBe(expected);
});

test('getPortableId returns the id under which an animal was imported', () => {
  expect(getPortableId({ id: 'local', importKey: 'own:original' })).toBe('original');
});
