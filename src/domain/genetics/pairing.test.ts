import fc from 'fast-check';

import { pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathCoefficient } from '../../../test/path-counting';
import { analyzePairing } from './pairing';
import { buildPedigreeGraph, getIndex, getParents } from './pedigree-graph';

test('the COI of a pairing agrees with path counting', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      const graph = buildPedigreeGraph(rows);

      const coefficients = rows.map(
        ({ id }) => analyzePairing(graph, getParents(graph, getIndex(graph, id))).coefficient,
      );

      expect(coefficients).toEqual(rows.map(({ id }) => countPathCoefficient(rows, id)));
    }),
    { seed: 1 },
  );
});
