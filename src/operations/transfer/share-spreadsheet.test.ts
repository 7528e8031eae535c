import fc from 'fast-check';

import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { importFile } from '../../../test/import-file';
import { replaceCustomValues, selectAllCustomFields } from '../../database/custom-field-queries';
import { selectSale, upsertSale } from '../../database/sale-queries';
import { replaceAnimalTags } from '../../database/tag-queries';
import { UNMONITORED } from '../../domain/progress';
import { SALE_STATUSES } from '../../domain/sales/sale';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { listAnimalIds } from '../animals/list-animals';
import { createCustomField } from '../custom-fields/create-custom-field';
import { findOrWriteTag } from '../tags/write-tag';
import { shareSpreadsheet } from './share-spreadsheet';

const TEXT_FRAGMENTS = [
  'Clover',
  'NA',
  '0',
  '007',
  '=A1',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\\',
  'é',
  '兎',
  'a  b',
  '<b>&',
  '_x0041_',
  '1e5',
];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), { minLength: 1, maxLength: 3 })
  .map((fragments) => fragments.join(''));
const optionalTextArbitrary = fc.option(textArbitrary);
const multilineArbitrary = fc.option(
  fc.array(textArbitrary, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
);

const recordArbitrary = fc.record({
  name: textArbitrary,
  sex: fc.constantFrom('male', 'female', 'unknown'),
  breed: optionalTextArbitrary,
  color: optionalTextArbitrary,
  registrationNo: optionalTextArbitrary,
  notes: multilineArbitrary,
  birthDateSuffix: fc.constantFrom(null, '', '-03', '-03-04'),
  deathDate: fc.constantFrom(null, '2026', '2026-01-02'),
  isDeceased: fc.boolean(),
  isExternal: fc.boolean(),
  tagNames: fc.uniqueArray(textArbitrary, { maxLength: 2 }),
  sale: fc.option(
    fc.record({
      status: fc.constantFrom(...SALE_STATUSES),
      priceMinor: fc.option(fc.nat(2_000_000)),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      saleDate: fc.constantFrom(null, '2026-05-06'),
      buyerNote: multilineArbitrary,
    }),
  ),
  valuesByType: fc.record(
    {
      text: textArbitrary,
      number: fc.constantFrom('0', '-1.5', '1.234'),
      weight: fc.constantFrom('1620', '1587.573'),
      date: fc.constantFrom('2020', '2020-01-02'),
      choice: fc.constantFrom('Rex', '=Satin'),
      bool: fc.constantFrom('true', 'false'),
    },
    { requiredKeys: [] },
  ),
});

/** Each animal's parents are the latest male and female before it. */
async function createCollection(records, deviceLocale) {
  const { services, tree, addAnimal } = await createTestCollection({ deviceLocale });
  const fieldIds = {};
  for (const type of ['text', 'number', 'weight', 'date', 'choice', 'bool']) {
    const input = {
      label: `My ${type}`,
      type,
      unit: 'cm',
      choices: ['Rex', '=Satin'].map((text) => ({ text, storedText: null })),
      showOnCertificate: false,
    };
    fieldIds[type] = (await createCustomField(services, tree.defaultSpeciesId, input)).id;
  }
  const latestIds = { male: null, female: null };
  for (const [index, { birthDateSuffix, tagNames, sale, valuesByType, ...fields }] of records.entries()) {
    const birthDate = birthDateSuffix === null ? null : `${2010 + index}${birthDateSuffix}`;
    const { id } = await addAnimal(fields.name, {
      ...fields,
      birthDate,
      sireId: latestIds.male,
      damId: latestIds.female,
    });
    latestIds[fields.sex] = id;
    await services.database.runTransaction(async (transaction) => {
      const tagIds = [];
      for (const tagName of tagNames) tagIds.push((await findOrWriteTag(services, transaction, tagName)).id);
      await replaceAnimalTags(transaction, id, tagIds);
      await replaceCustomValues(
        transaction,
        id,
        Object.fromEntries(Object.entries(valuesByType).map(([type, value]) => [fieldIds[type], value])),
      );
      if (sale) await upsertSale(transaction, { ...sale, animalId: id, statusChangedAt: tree.createdAt });
    });
  }
  return { services, treeId: tree.id };
}

/** Returns everything that an export should carry, without generated ids. */
async function readRecords({ services, treeId }) {
  const fields = await services.database.runQuery(selectAllCustomFields);
  const records = [];
  for (const id of await listAnimalIds(services, { treeId })) {
    const animal = await getAnimalDetail(services, id);
    const record = {
      ...animal,
      tags: animal.tags.map(({ name }) => name),
      customValues: fields
        .filter((field) => field.id in animal.customValues)
        .map(({ id: fieldId, label, type, unit, choices }) => [
          label,
          type,
          unit,
          choices,
          animal.customValues[fieldId],
        ]),
      sale: await services.database.runQuery((session) => selectSale(session, id)),
    };
    records.push(JSON.stringify(record, (key, value) => (/^id$|Id$|^importKey$/.test(key) ? undefined : value)));
  }
  return records.sort().map((json) => JSON.parse(json));
}

async function exportFile({ services, ...filter }, fileType) {
  await shareSpreadsheet(services, UNMONITORED, filter, fileType);
  const { fileName, bytes } = services.shareSheet.sharedFiles.at(-1);
  return { fileName, contents: bytes };
}

async function exportNameCells(names, criteria) {
  const { services, tree, addAnimal } = await createTestCollection();
  for (const name of names) await addAnimal(name);
  const { contents } = await exportFile({ services, treeId: tree.id, ...criteria }, 'csv');
  return new TextDecoder()
    .decode(contents)
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(',')[0]);
}

test.each(['csv', 'xlsx'])('importing a %s export reproduces the records', async (fileType) => {
  const property = fc.asyncProperty(
    fc.array(recordArbitrary, { minLength: 1, maxLength: 8 }),
    fc.constantFrom({}, GERMAN_LOCALE),
    async (records, deviceLocale) => {
      const source = await createCollection(records, deviceLocale);
      const { services } = await createTestCollection();

      const { treeId } = await importFile(services, await exportFile(source, fileType));

      expect(await readRecords({ services, treeId })).toEqual(await readRecords(source));
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 15, endOnFailure: true });
});

test('keeps text that looks like a formula as text', async () => {
  expect(await exportNameCells(['+a', '-b', '=c', '@d'])).toEqual(["'+a", "'-b", "'=c", "'@d"]);
});

test('exports only the animals of the filter', async () => {
  expect(await exportNameCells(['Clover', 'Hazel'], { searchText: 'haz' })).toEqual(['Hazel']);
});
