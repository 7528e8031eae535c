import { createTestCollection } from '../../../test/builders';
import { importIntoTree, readImportFixture } from '../../../test/import-builders';
import { pickFile, proposeImport } from '../../../test/import-file';
import { litters } from '../../database/schema';
import { UNMONITORED } from '../../domain/progress';
import { previewImport } from './preview-import';

let collection;
beforeEach(async () => (collection = await createTestCollection()));

test.each([
  ['parents without a row', readImportFixture('everbreed-headers.csv')],
  ['ids', readImportFixture('kintraks-headers.csv')],
  ['conflicts', ['Name,Sex,Born,Sire', 'A,f,2024,B', 'B,m,2020,A', 'NA,,soon,', 'NA,,soon,']],
])('a second import of a file with %s changes nothing', async (_title, contents) => {
  const { animals } = await importIntoTree(collection, contents);
  collection.services.clock.setCurrentTime(new Date(2027, 5, 1));
  expect(await importIntoTree(collection, contents)).toMatchObject({ newCount: 0, animals });
});

test('fills only the empty fields of a match', async () => {
  await collection.addAnimal('Clover', { color: 'Black' });
  const { animals } = await importIntoTree(collection, ['Name,Colour,Born,Sire', 'clover,Blue,2025,Barley']);
  expect(animals.Clover).toMatchObject({ color: 'Black', birthDate: '2025', sireName: 'Barley' });
});

test('reads a column into the stored custom field that the keeper chose', async () => {
  await importIntoTree(collection, ['Name,Ear number', 'Ash,WB1']);
  const { animals } = await importIntoTree(collection, ['Name,Tattoo', 'Elm,WB2'], {
    fieldLabels: { 1: 'Ear number' },
  });
  expect(animals.Elm.valuesByLabel).toEqual({ 'Ear number': 'WB2' });
});

test('the preview lists the values that differ', async () => {
  const { services, tree, addAnimal } = collection;
  await addAnimal('Clover', { color: 'Black' });
  const { sheets } = await pickFile(services, { contents: 'Name,Species,Colour,Born\nClover,Rabbit,Blue,2025' });
  const { request } = await proposeImport(services, sheets[0], { treeId: tree.id });

  const { plan } = await previewImport(services, UNMONITORED, request);

  expect(plan.matches[0].differences).toEqual([{ target: 'color', storedText: 'Black', fileText: 'Blue' }]);
});

test('matches a registration number under another name', async () => {
  await collection.addAnimal('Fernhill Oakley', { registrationNo: 'HL-0912' });
  expect(await importIntoTree(collection, ['Name,Reg', 'Oakley,hl-0912'])).toMatchObject({
    newCount: 0,
    matchedCount: 1,
  });
});

test('links a stored parent that the file gives by registration number', async () => {
  await collection.addAnimal('Oakley', { registrationNo: 'HL-0912' });
  expect((await importIntoTree(collection, ['Name,Sire', 'Kit,HL-0912'])).animals.Kit.sireName).toBe('Oakley');
});

test("matches a renamed animal by the id in the app's own format", async () => {
  const { id } = await collection.addAnimal('Clover');
  expect((await importIntoTree(collection, ['Name,Pedigree Tracker ID', `Kit 3,${id}`])).newCount).toBe(0);
});

test.each([
  ['sex', 'Sex', 'male'],
  ['birth date', 'Born', '2021'],
  ['registration number', 'Reg', 'B2'],
  ['dam', 'Dam', 'Willow'],
])('does not match a namesake with another %s', async (_title, header, cell) => {
  const { id: damId } = await collection.addAnimal('Hazel');
  await collection.addAnimal('Bella', { sex: 'female', birthDate: '2020-05-01', registrationNo: 'B1', damId });
  expect((await importIntoTree(collection, [`Name,${header}`, `Bella,${cell}`])).matchedCount).toBe(0);
});

test('does not match two rows to one animal', async () => {
  await collection.addAnimal('Bella');
  const { warningCodes } = await importIntoTree(collection, ['Name,Born', 'Bella,2020', 'Bella,2021']);
  expect(warningCodes).toEqual(['ambiguousMatch', 'ambiguousMatch']);
});

test('does not match a namesake of another sex from an earlier file', async () => {
  await importIntoTree(collection, ['Name,Sex', 'Sandy,m']);
  expect((await importIntoTree(collection, ['Name,Sex', 'Sandy,f'])).newCount).toBe(1);
});

test('links a parent by the id under which an earlier file stored it', async () => {
  await importIntoTree(collection, ['ID,Sire ID', 'R1,']);
  expect((await importIntoTree(collection, ['ID,Sire ID', 'R2,R1'])).newCount).toBe(1);
});

test('does not match the serial id of another file', async () => {
  await importIntoTree(collection, ['ID,Name', '1,Ash']);
  expect((await importIntoTree(collection, ['ID,Name', '1,Elm'])).newCount).toBe(1);
});

test('leaves a parent unlinked if its name fits two stored animals', async () => {
  await collection.addAnimal('Bella');
  await collection.addAnimal('Bella');
  expect(await importIntoTree(collection, ['Name,Dam', 'Kit,Bella'])).toMatchObject({
    newCount: 1,
    warningCodes: ['ambiguousParent'],
  });
});

test('clears the date of the file rather than a stored one', async () => {
  await collection.addAnimal('Rex', { birthDate: '2024' });
  const { animals } = await importIntoTree(collection, ['Name,Born,Sire', 'A,2020,Rex', 'B,2020,Rex']);
  expect(animals).toMatchObject({ Rex: { birthDate: '2024' }, A: { birthDate: null, sireName: 'Rex' } });
});

test('drops a link rather than a stored sex', async () => {
  await collection.addAnimal('Bella', { sex: 'female', registrationNo: 'B1' });
  const { animals } = await importIntoTree(collection, ['Name,Sire', 'Kit,B1']);
  expect(animals).toMatchObject({
    Bella: { sex: 'female' },
    Kit: { sireId: null, notes: 'Not imported – Sire: Bella' },
  });
});

test('drops the link of the file from a cycle with stored links', async () => {
  const { id: sireId } = await collection.addAnimal('Rex');
  await collection.addAnimal('Kit', { sireId });
  const { animals } = await importIntoTree(collection, ['Name,Sire', 'Rex,Kit']);
  expect(animals).toMatchObject({ Rex: { sireId: null }, Kit: { sireName: 'Rex' } });
});

test('does not fill a sex that a litter contradicts', async () => {
  const { services, tree, addAnimal } = collection;
  const { id: damId } = await addAnimal('Sandy');
  const litter = { id: 'litter', treeId: tree.id, damId, birthDate: '2026-01-01', bornCount: 1, aliveCount: 1 };
  await services.database.runTransaction(async (transaction) => transaction.insert(litters).values(litter));

  expect((await importIntoTree(collection, ['Name,Sex', 'Sandy,male'])).animals.Sandy.sex).toBe('unknown');
});
