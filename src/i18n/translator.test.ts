import { createTranslator } from './translator';

const FORMATTERS = { formatNumber: String, formatDate: String };

test.each([
  ['en', 0, '0 animals'],
  ['en', 1, '1 animal'],
  ['fr', 0, '0 animal'],
  ['fr', 2, '2 animaux'],
  ['pt', 0, '0 animais'],
  ['pt', 1, '1 animal'],
  ['es', 1_000_000, '1000000 animales'],
  ['fr', 1_000_000, '1000000 animaux'],
  ['it', 1_000_000, '1000000 animali'],
  ['pt', 1_000_000, '1000000 animais'],
])('selects the %s plural form for %i', (language, count, expectedText) => {
  expect(createTranslator(language, FORMATTERS)('animals.count', { count })).toBe(expectedText);
});

test.each([
  ['Barley', 'Voir la photo de Barley'],
  ['Aria', 'Voir la photo d’Aria'],
  ['Éclair', 'Voir la photo d’Éclair'],
])('selects the French preposition for %s', (name, expectedText) => {
  expect(createTranslator('fr', FORMATTERS)('photos.openPrimary', { name })).toBe(expectedText);
});

test.each([
  ['common.absent', 'no message with the key common.absent'],
  ['animals.deletion.title', 'No parameter fills {{name}}'],
  ['failures.tooLong', 'No parameter fills {{maxLength, number}}'],
  ['failures.deathBeforeBirth', 'No parameter fills {{birthDate, date}}'],
])('logs an error for %s without parameters', (key, expectedMessage) => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  createTranslator('en', FORMATTERS)(key);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
});
