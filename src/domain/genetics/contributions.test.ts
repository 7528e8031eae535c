import fc from 'fast-check';

import { createRows, generateRows, LARGE_PEDIGREE_SHAPES, pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathContributions } from '../../../test/path-counting';
import { computeTabularCoefficients } from '../../../test/tabular-method';
import { computeContributions } from './contributions';
import { findCommonAncestry } from './pairing';
import { buildPedigreeGraph, getId, getIndex } from './pedigree-graph';

/** Like the app's query, selects only the ancestors of `id`. Their depth determines the precision of the values. */
function selectAncestorRows(rows, id) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const ids = new Set([id]);
  for (const memberId of ids) ids.add(rowsById.get(memberId)?.sireId).add(rowsById.get(memberId)?.damId);
  return rows.filter((row) => row.id !== id && ids.has(row.id));
}

function listContributions(rows, id) {
  const { sireId, damId } = rows.find((row) => row.id === id);
  const graph = buildPedigreeGraph(selectAncestorRows(rows, id));
  const parents = { sireIndex: getIndex(graph, sireId), damIndex: getIndex(graph, damId) };
  const contributions = computeContributions(graph, findCommonAncestry(graph, parents));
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

test('omits a contribution that rounds to 0 after 60 generations of full siblings', () => {
  const rows = Array.from({ length: 120 }, (_, index) => {
    const sireIndex = index - (index % 2) + 2;
    return { id: `${index}`, sireId: `${sireIndex}`, damId: `${sireIndex + 1}` };
  });

  expect(listContributions(rows, '0').filter(([, coefficient]) => coefficient === 0)).toEqual([]);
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
