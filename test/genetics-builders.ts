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
