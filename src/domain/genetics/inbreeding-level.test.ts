import { compareWithReference, getInbreedingLevel } from './inbreeding-level';

test.each([
  [null, 'unknown'],
  [0.06, 'low'],
  [0.0625, 'moderate'],
  [0.24, 'moderate'],
  [0.25, 'high'],
])('the level of %s is %s', (coefficient, expected) => {
  expect(getInbreedingLevel(coefficient)).toBe(expected);
});

test.each([
  [0.001, 'below', 'secondCousins'],
  [0.07, 'above', 'firstCousins'],
  [0.11, 'below', 'halfSiblings'],
  [0.125, 'equal', 'halfSiblings'],
  [0.1252, 'equal', 'halfSiblings'],
  [0.6, 'above', 'fullSiblings'],
])('%d compares as %s with %s', (coefficient, order, mating) => {
  expect(compareWithReference(coefficient)).toEqual({ order, mating });
});
