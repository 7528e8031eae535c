import { createKitPedigree } from '../../../test/genetics-builders';
import { limitGenerations } from './generation-limit';
import { computeOffspringCoefficient, findCommonAncestry } from './pairing';

const FIRST_COUSINS = { sire: ['c'], dam: ['d'], c: ['a', 'b'], d: ['a', 'b'] };

function computeLimitedCoefficient(ancestors, generationCount) {
  const { graph, parents } = createKitPedigree({ kit: ['sire', 'dam'], ...ancestors });
  const limitedGraph = limitGenerations(graph, parents, generationCount);
  return computeOffspringCoefficient(limitedGraph, findCommonAncestry(limitedGraph, parents));
}

test('counts a common ancestor in the last generation', () => {
  expect(computeLimitedCoefficient(FIRST_COUSINS, 3)).toBe(0.0625);
});

test('ignores a common ancestor beyond the last generation', () => {
  expect(computeLimitedCoefficient(FIRST_COUSINS, 2)).toBe(0);
});

test('ignores the inbreeding of an ancestor in the last generation', () => {
  expect(computeLimitedCoefficient({ sire: ['c'], dam: ['c'], c: ['a', 'b'], b: ['a'] }, 2)).toBe(0.125);
});

test('an ancestor in the last generation keeps its parents if it also appears nearer', () => {
  // The sire is also the dam's sire. His dam adds 0.125 to the 0.25 of a sire with his daughter.
  expect(computeLimitedCoefficient({ sire: [null, 'a'], dam: ['sire', 'a'] }, 2)).toBe(0.375);
});
