import { getOffspringBreed, suggestOffspringNames } from './offspring';

test.each([
  [0, 'Clover A1'],
  [25, 'Clover Z1'],
  [26, 'Clover AA1'],
])('the first name of litter index %i is %s', (litterIndex, expectedName) => {
  expect(suggestOffspringNames('Clover', litterIndex, [])[0]).toBe(expectedName);
});

test('suggested names skip a name that the litter has', () => {
  expect(suggestOffspringNames('Clover', 0, ['Clover A2'])[0]).toBe('Clover A3');
});

test('a suggested name fits the name limit when the dam has the longest name', () => {
  expect(suggestOffspringNames('x'.repeat(80), 0, [])[0]).toBe(`${'x'.repeat(77)} A1`);
});

test.each([
  ['Rex', 'rex', 'Rex'],
  ['Rex', null, 'Rex'],
  [null, 'Rex', 'Rex'],
  ['Rex', 'Satin', 'Rex × Satin'],
  ['Rex', 'x'.repeat(80), null],
])('the offspring of breeds %s × %s have the breed %s', (damBreed, sireBreed, expectedBreed) => {
  expect(getOffspringBreed(damBreed, sireBreed)).toBe(expectedBreed);
});
