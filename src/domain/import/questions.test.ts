import { proposeMapping } from './column-mapping';
import { inspectTable } from './questions';
import { findTable } from './table';

function inspectLines(...lines) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split(';') }));
  const table = findTable({ name: '', rows });
  const { questions, settledAnswers } = inspectTable(table, proposeMapping(table), '2027-01-08');
  return { questionIds: questions.map(({ id }) => id), settledAnswers };
}

test.each([
  ['the species without a species column', ['Name', 'Ash'], 'speciesId'],
  ['the species if a row has none', ['Name;Species', 'Ash;Dog', 'Elm;'], 'speciesId'],
  ['the date order if no date settles it', ['Name;Born', 'Ash;02/09/2024'], 'dateOrder'],
  ['the date order if dates contradict', ['Name;Born', 'A;02/09/2024', 'B;14/03/2024', 'C;03/14/2024'], 'dateOrder'],
  ['a numeric sex code', ['Name;Sex', 'Ash;0'], 'sexCode:0'],
  ['B, which is buck or bitch', ['Name;Sex', 'Ash;B'], 'sexCode:b'],
  ['M beside the code of a gelding', ['Name;Sex', 'Ash;M', 'Elm;G'], 'sexCode:m'],
  ['a sex code if sires have two codes', ['Name;Sex;Sire', 'A;1;', 'B;3;A', 'C;;B'], 'sexCode:1'],
  ['the unit of a bare weight', ['Name;Weight', 'Ash;3.5'], 'weightUnit:1'],
  ['the meaning of 1,620', ['Name;Weight (g)', 'Ash;1,620'], 'decimalSeparator'],
])('inspectTable asks about %s', (_title, lines, expectedId) => {
  expect(inspectLines(...lines).questionIds).toContain(expectedId);
});

test.each([
  ['the date order', ['Name;Born;Died', 'Ash;02/09/2024;03/14/2025'], { dateOrder: 'monthDayYear' }],
  ['the sex codes', ['Name;Sex;Sire;Dam', 'A;0', 'B;1', 'C;0;A;B'], { 'sexCode:0': 'male', 'sexCode:1': 'female' }],
  ['the weight unit', ['Name;weight_lbs', 'Ash;3'], { 'weightUnit:1': 'lb' }],
  ['the decimal separator', ['Name;Weight', 'Ash;1,620 kg', 'Elm;1,5 kg'], { decimalSeparator: ',' }],
])('inspectTable takes %s from the file', (_title, lines, settledAnswers) => {
  expect(inspectLines(...lines)).toEqual({ questionIds: ['speciesId'], settledAnswers });
});
