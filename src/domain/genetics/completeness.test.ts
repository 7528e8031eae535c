import { createKitPedigree } from '../../../test/genetics-builders';
import { computeEquivalentGenerations, measureCompleteness, measureKnownFractions } from './completeness';
import { getIndex } from './pedigree-graph';

const { graph, parents } = createKitPedigree({
  kit: ['barley', 'hazel'],
  barley: ['oakley', 'juniper'],
  hazel: ['oakley'],
  oakley: ['bracken'],
});

test('a repeated ancestor fills each of its positions', () => {
  expect(measureCompleteness(graph, parents, 4)).toMatchObject({ knownCount: 7, totalCount: 30 });
});

test('a repeated ancestor is one distinct ancestor', () => {
  expect(measureCompleteness(graph, parents, 4).distinctCount).toBe(5);
});

test('ignores ancestors beyond the generation count', () => {
  expect(measureCompleteness(graph, parents, 2)).toMatchObject({ knownCount: 5, totalCount: 6 });
});

test('measures each generation separately', () => {
  expect(measureKnownFractions(graph, parents, 4)).toEqual([1, 0.75, 0.25, 0]);
});

test.each([
  ['bracken', 0],
  ['oakley', 0.5],
  ['barley', 1.25],
  ['kit', 2],
])('%s has %d equivalent complete generations', (id, expected) => {
  expect(computeEquivalentGenerations(graph)[getIndex(graph, id)]).toBe(expected);
});
