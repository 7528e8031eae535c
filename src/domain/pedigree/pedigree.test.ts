import {
  countAncestorPositions,
  countOccurrences,
  findNextEmptySlot,
  getEmptySlot,
  isLastEmptySlot,
  isRepeatOrigin,
} from './pedigree';

function buildPedigree(idsByPosition) {
  const entries = Object.entries(idsByPosition).map(([position, id]) => [Number(position), { id }]);
  return { generationCount: 3, animalsByPosition: new Map(entries) };
}

describe('getEmptySlot', () => {
  const pedigree = buildPedigree({ 1: 'clover', 2: 'barley' });

  test('returns the child of an unknown parent', () => {
    expect(getEmptySlot(pedigree, 5)).toEqual({ position: 5, child: { id: 'barley' } });
  });

  test('returns null for a filled position', () => {
    expect(getEmptySlot(pedigree, 2)).toBeNull();
  });

  test('returns null for the parent of an unknown animal', () => {
    expect(getEmptySlot(pedigree, 6)).toBeNull();
  });
});

describe('findNextEmptySlot', () => {
  test('finishes a column before the next one', () => {
    expect(findNextEmptySlot(buildPedigree({ 1: 'clover', 2: 'barley' }), 2).position).toBe(3);
  });

  test('skips filled positions', () => {
    expect(findNextEmptySlot(buildPedigree({ 1: 'clover', 2: 'barley', 3: 'hazel', 4: 'oakley' }), 2).position).toBe(5);
  });

  test('skips the parents of an unknown animal', () => {
    expect(findNextEmptySlot(buildPedigree({ 1: 'clover', 3: 'hazel' }), 3).position).toBe(6);
  });

  test('returns null after the last generation', () => {
    expect(findNextEmptySlot(buildPedigree({ 1: 'clover', 3: 'hazel', 7: 'fern', 15: 'ivy' }), 15)).toBeNull();
  });
});

describe('isLastEmptySlot', () => {
  test('is false while the new animal’s parents are within the chart', () => {
    expect(isLastEmptySlot(buildPedigree({ 1: 'clover' }), 3)).toBe(false);
  });

  test('is true for the last slot of the last generation', () => {
    expect(isLastEmptySlot(buildPedigree({ 1: 'clover', 2: 'barley', 4: 'oakley' }), 9)).toBe(true);
  });
});

test('countOccurrences counts each position of a repeated ancestor', () => {
  const pedigree = buildPedigree({ 1: 'clover', 2: 'barley', 3: 'hazel', 4: 'oakley', 6: 'oakley' });

  expect(countOccurrences(pedigree, 'oakley')).toBe(2);
});

describe('isRepeatOrigin', () => {
  const pedigree = buildPedigree({
    1: 'clover',
    2: 'barley',
    3: 'hazel',
    4: 'oakley',
    6: 'oakley',
    8: 'ash',
    12: 'ash',
  });

  test('is true for the sire of two different ancestors', () => {
    expect(isRepeatOrigin(pedigree, 4)).toBe(true);
  });

  test('is false for an ancestor that is repeated only through its child', () => {
    expect(isRepeatOrigin(pedigree, 8)).toBe(false);
  });
});

test('countAncestorPositions excludes the animal itself', () => {
  expect(countAncestorPositions(buildPedigree({ 1: 'clover', 2: 'barley' }))).toEqual({
    knownCount: 1,
    totalCount: 14,
  });
});
