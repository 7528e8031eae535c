import { listStarterFields } from './starter-fields';

test.each([
  ['rabbit', ['chipId', 'earNumber', 'weight', 'genotype', 'titles']],
  [null, ['chipId', 'earNumber', 'weight', 'genotype', 'titles']],
  ['ballPython', ['chipId', 'weight', 'genotype', 'titles']],
])('the starter fields for the species key %s are %j', (speciesKey, expectedKeys) => {
  expect(listStarterFields(speciesKey).map(({ key }) => key)).toEqual(expectedKeys);
});
