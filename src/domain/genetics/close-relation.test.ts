import { createKitPedigree } from '../../../test/genetics-builders';
import { findCloseRelation } from './close-relation';
import { getIndex } from './pedigree-graph';

const { graph } = createKitPedigree({
  kit: ['sire', 'dam'],
  sire: ['grandsire', 'granddam'],
  brother: ['sire', 'dam'],
  halfBrother: ['stud', 'dam'],
  son: ['stud', 'kit'],
  backcrossSon: ['sire', 'kit'],
  grandson: ['son'],
  uncle: ['grandsire', 'granddam'],
  halfUncle: ['grandsire'],
  nephew: ['brother'],
  cousin: ['uncle'],
});

function findRelation(animalId, otherId) {
  return findCloseRelation(graph, getIndex(graph, animalId), getIndex(graph, otherId));
}

test.each([
  ['sire', 'parent'],
  ['son', 'offspring'],
  ['brother', 'fullSibling'],
  ['halfBrother', 'halfSibling'],
  ['grandsire', 'grandparent'],
  ['grandson', 'grandchild'],
  ['uncle', 'parentSibling'],
  ['nephew', 'siblingOffspring'],
  ['cousin', 'firstCousin'],
  ['halfUncle', null],
  ['stud', null],
])('the relation of the %s is %s', (otherId, expected) => {
  expect(findRelation('kit', otherId)).toBe(expected);
});

test('returns the closest of several relations', () => {
  expect(findRelation('kit', 'backcrossSon')).toBe('offspring');
});

test('unknown parents do not make two founders siblings', () => {
  expect(findRelation('dam', 'stud')).toBeNull();
});
