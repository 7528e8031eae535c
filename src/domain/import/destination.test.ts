import { proposeDestination } from './destination';

const activeTree = { id: 'lops', name: 'Holland Lops', animalCount: 12 };
const options = { fileName: 'mini_rex.csv', isOwnFormat: false, trees: [activeTree], activeTree, isPremium: true };

test('proposeDestination names a new tree after the file', () => {
  expect(proposeDestination(options)).toEqual({ treeId: null, newTreeName: 'mini rex' });
});

test.each([
  ['in the free tier', { isPremium: false }],
  ['for a file from this app', { isOwnFormat: true }],
  ['if it is empty', { activeTree: { ...activeTree, animalCount: 0 } }],
  ['if it has the name of the file', { fileName: 'Holland Lops.xlsx' }],
])('proposeDestination proposes the existing tree %s', (_title, changes) => {
  expect(proposeDestination({ ...options, ...changes }).treeId).toBe('lops');
});
