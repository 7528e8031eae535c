import fc from 'fast-check';

import { formatWeight, getAmountText, parseWeight, replaceAmountText } from './weight';

test.each([
  ['1620g', 1620],
  ['1.62', 1620],
  ['1,62 kg', 1620],
  ['1.62 KG', 1620],
  ['3 lbs 8 oz', 1587.573],
  ['3 lbs., 8 oz.', 1587.573],
  ['3#8', 1587.573],
  ['3.5 lb', 1587.573],
  ['56 oz', 1587.573],
])('parseWeight reads "%s" as %d grams', (text, expected) => {
  expect(parseWeight(text, 'kg', '.')).toBe(expected);
});

test.each(['', '0', '-1 kg', 'heavy', '3 stone', '1 kg 620', '3 8', '1,620 g', '1-2 kg', '999999 kg'])(
  'parseWeight rejects "%s"',
  (text) => {
    expect(parseWeight(text, 'kg', '.')).toBeNull();
  },
);

test('parseWeight rejects a bare amount when there is no default unit', () => {
  expect(parseWeight('1620', null, '.')).toBeNull();
});

test.each([
  [1620, 'g', '1620 g'],
  [1620, 'kg', '1,62 kg'],
  [1899.418, 'lb', '4 lb 3 oz'],
  [1620, 'lb', '3 lb 9,1 oz'],
  [907, 'lb', '2 lb'],
  [2.5, 'lb', '0,09 oz'],
  [0.002, 'kg', '0,002 g'],
])('formatWeight shows %d grams in %s as "%s"', (grams, unit, expected) => {
  expect(formatWeight(grams, unit, ',')).toBe(expected);
});

test('whole pounds with ounces are shown as they were typed', () => {
  const property = fc.property(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 15 }), (pounds, ounces) => {
    const text = `${pounds} lb ${ounces} oz`;
    expect(formatWeight(parseWeight(text, null, '.'), 'lb', '.')).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test('getAmountText is empty for a unit that the text lacks', () => {
  expect(getAmountText('8 oz', 'lb')).toBe('');
});

test('replaceAmountText keeps the ounces when the pounds change', () => {
  expect(replaceAmountText('3 lb 8 oz', 'lb', '4')).toBe('4 lb 8 oz');
});

test('replaceAmountText is empty once the only amount is cleared', () => {
  expect(replaceAmountText('1.62 kg', 'kg', '')).toBe('');
});
