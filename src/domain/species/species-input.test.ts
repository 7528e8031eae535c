import { parseSpeciesFields } from './species-input';

test.each([31, null])('parseSpeciesFields drops undeclared properties when gestationDays is %s', (gestationDays) => {
  expect(parseSpeciesFields({ id: 'other-id', name: 'Degu', gestationDays })).toEqual({ name: 'Degu', gestationDays });
});
