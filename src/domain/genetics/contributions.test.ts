import fc from 'fast-check';

import { createRows, generateRows, LARGE_PEDIGREE_SHAPES, pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathContributions } from '../../../test/path-counting';
import { computeTabularCoefficients } from '../../../test/tabular-method';
import { computeContributions } from './contributions';
import { findCommonAncestry } from './pairing';
import { buildPedigreeGraph, getId, getIndex, getParents } from './pedigree-graph';

function listContributions(rows, id) {
  const graph = buildPedigreeGraph(rows);
  const contributions = computeContributions(graph, findCommonAncestry(graph, getParents(graph, getIndex(graph, id))));
  return contributions.map(({ ancestorIndex, coefficient }) => [getId(graph, ancestorIndex), coefficient]);
}

test('ranks the largest contribution first', () => {
  const rows = createRows({ kit: ['sire', 'dam'], sire: ['a', 'near'], dam: ['b', 'near'], a: ['far'], b: ['far'] });

  expect(listContributions(rows, 'kit')).toEqual([
    ['near', 0.125],
    ['far', 0.03125],
  ]);
});

test('omits an ancestor that is shared only through a younger one', () => {
  const rows = createRows({ kit: ['sire', 'dam'], sire: ['oakley'], dam: ['oakley'], oakley: ['bracken'] });

  expect(listContributions(rows, 'kit')).toEqual([['oakley', 0.125]]);
});

test('counts a sire who is also the sire of the dam', () => {
  expect(listContributions(createRows({ kit: ['sire', 'dam'], dam: ['sire'] }), 'kit')).toEqual([['sire', 0.25]]);
});

test('counts an animal that is both parents', () => {
  expect(listContributions(createRows({ kit: ['snail', 'snail'], snail: ['a', 'b'] }), 'kit')).toEqual([
    ['snail', 0.5],
  ]);
});

test('agrees with path counting for each ancestor', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      for (const { id } of rows) expect(new Map(listContributions(rows, id))).toEqual(countPathContributions(rows, id));
    }),
    { seed: 1 },
  );
});

test.each(LARGE_PEDIGREE_SHAPES)('the contributions sum to the COI in a pedigree $name', (shape) => {
  const rows = generateRows(shape);
  const { id } = rows.at(-1);

  const sum = listContributions(rows, id).reduce((total, [, coefficient]) => total + coefficient, 0);

  expect(sum / computeTabularCoefficients(rows).get(id)).toBeCloseTo(1, 12);
});
