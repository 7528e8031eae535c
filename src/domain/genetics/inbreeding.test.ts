import fc from 'fast-check';

import { createRows, generateRows, LARGE_PEDIGREE_SHAPES, pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathCoefficient } from '../../../test/path-counting';
import { computeTabularCoefficients } from '../../../test/tabular-method';
import { computeInbreedingCoefficients } from './inbreeding';

test.each([
  ['unrelated parents', 0, { sire: ['a', 'b'], dam: ['c', 'd'] }],
  ['full siblings', 0.25, { sire: ['a', 'b'], dam: ['a', 'b'] }],
  ['a sire with his daughter', 0.25, { dam: ['sire', 'a'] }],
  ['half siblings', 0.125, { sire: ['a', 'b'], dam: ['a', 'c'] }],
  ['a grandsire with his granddaughter', 0.125, { a: ['sire'], dam: ['a'] }],
  ['an uncle with his niece', 0.125, { sire: ['a', 'b'], c: ['a', 'b'], dam: ['c'] }],
  ['first cousins', 0.0625, { c: ['a', 'b'], d: ['a', 'b'], sire: ['c'], dam: ['d'] }],
  ['a second generation of full siblings', 0.375, { c: ['a', 'b'], d: ['a', 'b'], sire: ['c', 'd'], dam: ['c', 'd'] }],
  ['half siblings by an inbred sire', 0.15625, { b: ['a'], c: ['a', 'b'], sire: ['c'], dam: ['c'] }],
])('a mating of %s gives %d', (_mating, expected, ancestors) => {
  const rows = createRows({ kit: ['sire', 'dam'], ...ancestors });

  expect(computeInbreedingCoefficients(rows).get('kit')).toBe(expected);
});

test('agrees with path counting in any row order', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      const expected = new Map(rows.map(({ id }) => [id, countPathCoefficient(rows, id)]));

      expect(computeInbreedingCoefficients(rows)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test.each(LARGE_PEDIGREE_SHAPES)('agrees with the tabular method on a pedigree $name', (shape) => {
  const rows = generateRows(shape);
  const expected = computeTabularCoefficients(rows);

  const coefficients = computeInbreedingCoefficients([...rows].reverse());

  const errors = rows.map(({ id }) => Math.abs(coefficients.get(id) - expected.get(id)));
  expect(Math.max(...errors)).toBeLessThan(1e-14);
});

test.each([20, 27, 28, 60, 400])('%d generations of selfing give 1 − (½)ⁿ', (generationCount) => {
  const rows = Array.from({ length: generationCount }, (_, index) => ({
    id: `${index}`,
    sireId: `${index + 1}`,
    damId: `${index + 1}`,
  }));

  expect(computeInbreedingCoefficients(rows).get('0')).toBeCloseTo(1 - 0.5 ** generationCount, 14);
});

test('returns no entry for a parent without a row', () => {
  expect(computeInbreedingCoefficients(createRows({ kit: ['sire', 'dam'] }))).toEqual(new Map([['kit', 0]]));
});

test('uses the later of two rows with one id', () => {
  const rows = [...createRows({ dam: ['sire'] }), ...createRows({ dam: [], kit: ['sire', 'dam'] })];

  expect(computeInbreedingCoefficients(rows).get('kit')).toBe(0);
});

test('returns an empty map for no animals', () => {
  expect(computeInbreedingCoefficients([]).size).toBe(0);
});

test('handles a line that is deeper than the call stack', () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => ({ id: `${index}`, sireId: null, damId: `${index + 1}` }));

  expect(computeInbreedingCoefficients(rows).get('0')).toBe(0);
});

test('names only the ids of a cycle', () => {
  const rows = createRows({ kit: ['a'], a: ['founder', 'b'], b: ['c'], c: ['a'] });

  expect(() => computeInbreedingCoefficients(rows)).toThrow('The pedigree has a cycle: a -> b -> c -> a.');
});

test('rejects an animal that is its own dam', () => {
  expect(() => computeInbreedingCoefficients(createRows({ a: [null, 'a'] }))).toThrow('cycle: a -> a.');
});
