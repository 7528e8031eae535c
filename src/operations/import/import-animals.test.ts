import { createTestCollection, findSpeciesId } from '../../../test/builders';
import { importIntoEmptyTree, importIntoTree, readImportFixture } from '../../../test/import-builders';
import { importFile } from '../../../test/import-file';
import { computeInbreedingCoefficients } from '../../domain/genetics/inbreeding';
import { listSpecies } from '../species/list-species';
import { listTrees } from '../trees/list-trees';

const FIXTURE_NAMES = ['everbreed-headers.csv', 'kintraks-headers.csv', 'typed-in-german.csv', 'zooeasy-headers.csv'];

describe.each(FIXTURE_NAMES)('%s', (fileName) => {
  let result;
  beforeAll(async () => (result = await importIntoEmptyTree(readImportFixture(fileName))));

  test('imports six rabbits without a warning', () => {
    expect(result).toMatchObject({ newCount: 6, warningCodes: [] });
  });

  test('reads the row of Barley', () => {
    expect(result.animals.Barley).toMatchObject({
      sex: 'male',
      birthDate: '2024-02-09',
      sireName: 'Oakley',
      damName: 'Juniper',
    });
  });

  test('gives Clover a COI of 0.125', () => {
    expect(computeInbreedingCoefficients(Object.values(result.animals)).get(result.animals.Clover.id)).toBe(0.125);
  });
});

test.each([
  ['pounds with ounces', 'Weight', '3 lbs 8 oz', { valuesByLabel: { Weight: '1587.573' } }],
  ['a decimal comma', 'Gewicht (kg)', '1,62', { valuesByLabel: { Gewicht: '1620' } }],
  ['leading zeros', 'Ear #', '007', { valuesByLabel: { 'Ear #': '007' } }],
  ['an id that is no serial number', 'ID', 'WB14', { valuesByLabel: { ID: 'WB14' } }],
  ['a numeric id that does not count the rows', 'Tiernummer', '4711', { valuesByLabel: { Tiernummer: '4711' } }],
  ['a death without a date', 'Died', 'yes', { isDeceased: true, deathDate: null }],
  ['a life status', 'Status', 'Dead', { isDeceased: true }],
  ['another status', 'Status', 'Shipped', { isDeceased: false, valuesByLabel: { Status: 'Shipped' }, tagNames: [] }],
  ['a sale status', 'Status', 'For sale', { sale: { status: 'available' } }],
  ['a price with a symbol', 'Price', '1.250,50 €', { sale: { priceMinor: 125_050, currency: 'EUR' } }],
  [
    'a future sale date in the notes',
    'Sale date',
    '2031-01-01',
    { sale: null, notes: 'Not imported – Sale date: 2031-01-01' },
  ],
  ['a price with a dash for its cents', 'Preis', '1.200,- €', { sale: { priceMinor: 120_000 } }],
  ['a sex with a neuter status', 'Sex', 'Male (neutered)', { sex: 'male', notes: 'Male (neutered)' }],
  ['tags', 'Tags', 'Show team, Carrier', { tagNames: ['Carrier', 'Show team'] }],
  ['a wrapped cell on one line', 'Colour', '"Black\ntortoise"', { color: 'Black tortoise' }],
  ['SQL', 'Notes', "') DROP TABLE animals --", { notes: "') DROP TABLE animals --" }],
])('stores %s', async (_title, header, cell, expected) => {
  const { animals } = await importIntoEmptyTree([`Name;${header}`, `Ash;${cell}`]);
  expect(animals.Ash).toMatchObject(expected);
});

test.each([
  ['Sex', '0', { 'sexCode:0': 'female' }, { sex: 'female' }],
  ['Born', '02/09/2024', { dateOrder: 'monthDayYear' }, { birthDate: '2024-02-09' }],
  ['Weight', '16', { 'weightUnit:1': 'oz' }, { valuesByLabel: { Weight: '453.592' } }],
  ['Weight (g)', '1,620', { decimalSeparator: '.' }, { valuesByLabel: { Weight: '1620' } }],
])('applies the answer about %s', async (header, cell, answers, expected) => {
  const { animals } = await importIntoEmptyTree([`Name;${header}`, `Ash;${cell}`], { answers });
  expect(animals.Ash).toMatchObject(expected);
});

test('takes the id as the name without a name column', async () => {
  const { animals } = await importIntoEmptyTree(['id,sire', '7,']);
  expect(Object.keys(animals)).toEqual(['7']);
});

test.each(['Hutch', 'Notes'])('skips a row that has text only under %s', async (header) => {
  const result = await importIntoEmptyTree([`${header},Name`, '1,Ash', '2,']);
  expect(result).toMatchObject({ newCount: 1, skippedRows: [{ rowNumber: 3 }] });
});

test('appends an unreadable value to the notes', async () => {
  const { animals } = await importIntoEmptyTree(['Name,Born,Notes', 'Ash,last spring,Friendly']);
  expect(animals.Ash.notes).toBe('Friendly\nNot imported – Born: last spring');
});

test.each(['Chip-Nr.', 'Registration', 'Sire'])('warns of a number that Excel rounded under %s', async (header) => {
  const { warningCodes } = await importIntoEmptyTree([`Name;${header}`, 'Ash;2,76098E+14']);
  expect(warningCodes).toEqual(['roundedNumber']);
});

test.each(['ＮＡ', 'ｕｎｋｎｏｗｎ', '？', '０'])(
  'creates no parent for the full-width placeholder %s',
  async (cell) => {
    const { animals } = await importIntoEmptyTree(['Name,Sire', `Ash,${cell}`]);
    expect(Object.keys(animals)).toEqual(['Ash']);
  },
);

test('tags an animal that has a warning', async () => {
  const { animals } = await importIntoEmptyTree(['Name,Born', 'Ash,last spring']);
  expect(animals.Ash.tagNames).toEqual(['Check']);
});

test('keeps the whole of an overlong name in the notes', async () => {
  const { animals } = await importIntoEmptyTree(['Name', 'a'.repeat(81)]);
  expect(animals['a'.repeat(80)].notes).toBe(`Not imported – Name: ${'a'.repeat(81)}`);
});

test('refuses notes that would have to be cut', async () => {
  await expect(importIntoEmptyTree(['Name,Notes', `Ash,${'a'.repeat(20_001)}`])).rejects.toMatchObject({
    failure: { code: 'importNotesTooLong', rowNumber: 2 },
  });
});

test('recognizes a species in another language', async () => {
  const collection = await createTestCollection();
  const { animals } = await importIntoTree(collection, ['Name,Species', 'Rex,HUND']);
  expect(animals.Rex.speciesId).toBe(await findSpeciesId(collection.services, 'dog'));
});

test('creates an unknown species once', async () => {
  const collection = await createTestCollection();
  await importIntoTree(collection, ['Name,Species', 'Nori,Beluga', 'Kelp,beluga']);
  expect((await listSpecies(collection.services)).flatMap(({ name }) => name ?? [])).toEqual(['Beluga']);
});

async function listAnimalCounts(services) {
  return (await listTrees(services)).map(({ animalCount }) => animalCount);
}

test('imports into a new tree', async () => {
  const { services } = await createTestCollection();
  await importFile(services, { contents: 'Name\nRex\nBella' });
  expect(await listAnimalCounts(services)).toEqual([0, 2]);
});

test('writes nothing over the free limit', async () => {
  const collection = await createTestCollection({ isPremium: false, animalCount: 1 });
  await expect(importIntoTree(collection, readImportFixture('everbreed-headers.csv'))).rejects.toMatchObject({
    failure: { code: 'limitReached', limitKind: 'animals' },
  });
  expect(await listAnimalCounts(collection.services)).toEqual([1]);
});

test('rolls back when it is cancelled after the last row', async () => {
  const { services } = await createTestCollection();
  const signal = { aborted: false };
  const monitor = { signal, onProgress: (fraction) => (signal.aborted = fraction === 1) };
  await expect(importFile(services, { contents: 'Name\nRex' }, monitor)).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });
  expect(await listAnimalCounts(services)).toEqual([0]);
});
