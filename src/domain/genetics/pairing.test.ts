import fc from 'fast-check';

import { generateRows, LARGE_PEDIGREE_SHAPES, pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathCoefficient } from '../../../test/path-counting';
import { computeTabularCoefficients } from '../../../test/tabular-method';
import { computeOffspringCoefficient, findCommonAncestry } from './pairing';
import { buildPedigreeGraph, getIndex, getParents } from './pedigree-graph';

function computeCoefficient(rows, id) {
  const graph = buildPedigreeGraph(rows);
  return computeOffspringCoefficient(graph, findCommonAncestry(graph, getParents(graph, getIndex(graph, id))));
}

test('the COI of a pairing agrees with path counting', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      for (const { id } of rows) expect(computeCoefficient(rows, id)).toBe(countPathCoefficient(rows, id));
    }),
    { seed: 1 },
  );
});

test.each(LARGE_PEDIGREE_SHAPES)('the COI of a pairing agrees with the tabular method in a pedigree $name', (shape) => {
  const rows = generateRows(shape);
  const { id } = rows.at(-1);

  expect(computeCoefficient(rows, id) / computeTabularCoefficients(rows).get(id)).toBeCloseTo(1, 12);
});
