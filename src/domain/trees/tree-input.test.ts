import { parseTreeFields } from './tree-input';

test('parseTreeFields drops undeclared properties', () => {
  const input = { id: 'other-id', name: 'Lops', defaultSpeciesId: 'rabbit-id' };

  expect(parseTreeFields(input)).toEqual({ name: 'Lops', defaultSpeciesId: 'rabbit-id' });
});
