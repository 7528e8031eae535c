import { getSpeciesInitials } from './portrait';

test.each([
  ['Rabbit', 'Ra'],
  ['Ball python', 'BP'],
  ['Cochon d’Inde', 'CI'],
  ['Porquinho-da-índia', 'PÍ'],
  ['кролик', 'Кр'],
  ['犬', '犬'],
])('the initials of %s are %s', (speciesName, expectedInitials) => {
  expect(getSpeciesInitials(speciesName)).toBe(expectedInitials);
});
