// An export of the app that was edited and saved again in a spreadsheet program.
import { importIntoEmptyTree } from '../../../test/import-builders';
import { encodeCustomHeader } from '../../domain/import/own-format';

function createCustomHeader(type) {
  return encodeCustomHeader({ label: 'Value', species: 'rabbit', type, showOnCertificate: false });
}

function importCell(header, cell, answers) {
  return importIntoEmptyTree([`Name;Pedigree Tracker ID;Species;${header}`, `Ash;a1;rabbit;${cell}`], { answers });
}

test.each([
  ['Born', '14.03.2025', { birthDate: '2025-03-14' }],
  ['Deceased', 'WAHR', { isDeceased: true }],
  ['Price', '1250,5', { sale: { priceMinor: 125_050 } }],
  ['Sire', 'unknown', { sireName: null }],
])('reads the %s cell %s', async (header, cell, expected) => {
  expect((await importCell(header, cell)).animals.Ash).toMatchObject(expected);
});

test.each([
  ['bool', 'VRAI', 'true'],
  ['date', '3/14/2025', '2025-03-14'],
  ['weight', '1587,573', '1587.573'],
])('reads the custom %s %s', async (type, cell, expected) => {
  expect((await importCell(createCustomHeader(type), cell)).animals.Ash.valuesByLabel).toEqual({ Value: expected });
});

test.each([
  ['weight', '453,592', 'decimalSeparator'],
  ['number', '1,234', 'decimalSeparator'],
  ['date', '3/4/2025', 'dateOrder'],
])('asks about the ambiguous custom %s %s', async (type, cell, kind) => {
  expect((await importCell(createCustomHeader(type), cell)).questions).toMatchObject([{ kind }]);
});

test.each([
  [',', '1.234'],
  ['.', '1234'],
])('applies the decimal separator "%s" to a custom number', async (decimalSeparator, expected) => {
  const { animals } = await importCell(createCustomHeader('number'), '1,234', { decimalSeparator });
  expect(animals.Ash.valuesByLabel).toEqual({ Value: expected });
});
