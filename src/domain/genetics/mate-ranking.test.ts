import fc from 'fast-check';

import { createRows, pedigreeArbitrary } from '../../../test/genetics-builders';
import { countPathCoefficient, countPathContributions } from '../../../test/path-counting';
import { rankCandidates } from './mate-ranking';
import { buildPedigreeGraph, getId, getIndex } from './pedigree-graph';

/** Ranks the other rows as mates of the first row. `litterRows` adds the litter of each mating to `rows`. */
function rankRows(rows) {
  const [animal, ...others] = rows;
  const graph = buildPedigreeGraph(rows);
  const candidates = others.map(({ id }) => ({ index: getIndex(graph, id), isKeptByOthers: false }));
  return rankCandidates(graph, getIndex(graph, animal.id), candidates).map((candidate) => ({
    id: getId(graph, candidate.index),
    coefficient: candidate.coefficient,
    ancestorId: getId(graph, candidate.closestCommonAncestorIndex),
    litterRows: [...rows, { id: 'litter', sireId: animal.id, damId: getId(graph, candidate.index) }],
  }));
}

test('the COI of each litter agrees with path counting', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      for (const { coefficient, litterRows } of rankRows(rows)) {
        expect(coefficient).toBe(countPathCoefficient(litterRows, 'litter'));
      }
    }),
    { seed: 1 },
  );
});

test('the closest common ancestor of a related candidate contributes to the COI', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (rows) => {
      for (const { ancestorId, litterRows } of rankRows(rows).filter(({ coefficient }) => coefficient > 0)) {
        expect(countPathContributions(litterRows, 'litter').get(ancestorId)).toBeGreaterThan(0);
      }
    }),
    { seed: 1 },
  );
});

test('ranks the more complete pedigree first at equal COI', () => {
  const rows = createRows({ clover: ['a', 'b'], incomplete: ['c'], complete: ['c', 'd'] });

  expect(rankRows(rows).map(({ id }) => id)).toEqual(['complete', 'incomplete']);
});
