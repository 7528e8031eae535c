import fc from 'fast-check';

import { buildPedigreeGraph, getIndex, getParents } from '../src/domain/genetics/pedigree-graph';

/** Converts `{ id: [sireId, damId] }` to rows. A parent that is not a key has no row. */
export function createRows(parentsById) {
  return Object.entries(parentsById).map(([id, [sireId = null, damId = null]]) => ({ id, sireId, damId }));
}

/** Returns the graph of `parentsById`, with the parents of its animal `kit`. */
export function createKitPedigree(parentsById) {
  const graph = buildPedigreeGraph(createRows(parentsById));
  return { graph, parents: getParents(graph, getIndex(graph, 'kit')) };
}

function toRow([sireDistance, damDistance], index) {
  function getParentId(distance) {
    return distance === 0 || distance > index ? null : `animal-${index - distance}`;
  }

  const damId = damDistance === sireDistance ? null : getParentId(damDistance);
  return { id: `animal-${index}`, sireId: getParentId(sireDistance), damId };
}

/** Small inbred pedigrees in random row order, with overlapping generations and unknown parents. */
export const pedigreeArbitrary = fc
  .array(fc.tuple(fc.nat(5), fc.nat(5)), { minLength: 6, maxLength: 14 })
  .map((distances) => distances.map(toRow))
  .chain((rows) => fc.shuffledSubarray(rows, { minLength: rows.length }));

/** A parent is one of the `parentRange` animals before its offspring, so a small range makes a deep pedigree. */
export const LARGE_PEDIGREE_SHAPES = [
  { name: 'with more sires than one batch holds', animalCount: 1800, parentRange: 300 },
  { name: 'too deep for exact fixed-point values', animalCount: 600, parentRange: 20 },
];

/** Returns a seeded pedigree, parents first, with overlapping generations and every twentieth dam unknown. */
export function generateRows({ animalCount, parentRange }) {
  const distanceArbitrary = fc.noBias(fc.integer({ min: 1, max: parentRange }));
  return fc
    .sample(fc.tuple(distanceArbitrary, distanceArbitrary), { seed: 1, numRuns: animalCount })
    .map(([sireDistance, damDistance], index) => toRow([sireDistance, index % 20 === 0 ? 0 : damDistance], index));
}
