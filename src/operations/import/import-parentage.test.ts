import fc from 'fast-check';

import { createTestCollection } from '../../../test/builders';
import { importIntoEmptyTree } from '../../../test/import-builders';
import { createTestLocalizer, importFile, readTreeAnimals } from '../../../test/import-file';
import { parseAnimalFields } from '../../domain/animals/animal-input';
import { computeInbreedingCoefficients } from '../../domain/genetics/inbreeding';
import { describeWarning } from '../../i18n/import-text';
import { checkNewParentage } from '../animals/check-parentage';

test.each([
  ['an id', ['ID,Name,Sire', '1,Kit,2', '2,Rex,']],
  ['an id written as a float', ['ID,Name,Sire ID', '1,Kit,2.0', '2,Rex,0.0']],
  ['a registration number', ['Name,Reg no,Sire', 'Kit,,hl 12', 'Rex,HL12,']],
  ['the exact name before a looser one', ['Name,Sire', 'REX,', 'Rex,', 'Kit,Rex']],
])('links a parent by %s', async (_title, lines) => {
  const { animals } = await importIntoEmptyTree(lines);
  expect(animals.Kit.sireName).toBe('Rex');
});

test.each(['0', 'NA', 'n/a', 'WILD', 'Unknown', 'inconnue', '?', '-'])('reads the parent %s as none', async (cell) => {
  const { animals } = await importIntoEmptyTree(['Name,Sire', `Kit,${cell}`]);
  expect(animals.Kit.sireId).toBeNull();
});

test('creates a parent without a row as Not mine', async () => {
  const { animals } = await importIntoEmptyTree(['Name,Dam', 'Kit,Nan']);
  expect(animals.Nan).toMatchObject({ sex: 'female', isExternal: true });
});

test('leaves a name that fits several animals unlinked', async () => {
  const result = await importIntoEmptyTree(['ID,Name,Dam', '1,Bella,', '2,Bella,', '3,Kit,Bella']);
  expect(result).toMatchObject({
    warningCodes: ['ambiguousParent'],
    animals: { Kit: { damId: null, notes: 'Not imported – Dam: Bella' } },
  });
});

test('links the only namesake that can be the parent', async () => {
  const result = await importIntoEmptyTree(['ID,Name,Sex,Dam', '1,Sandy,m,', '2,Sandy,f,', '3,Kit,,Sandy']);
  expect(result).toMatchObject({ warningCodes: [], animals: { Kit: { damName: 'Sandy' } } });
});

test('imports two identical rows with a warning', async () => {
  expect(await importIntoEmptyTree(['Name,Sex', 'Ash,m', 'Ash,m'])).toMatchObject({
    newCount: 2,
    warningCodes: ['duplicateRow'],
  });
});

test.each([
  [
    'femaleSire',
    ['Name,Sex,Sire', 'A,f,', 'B,,A'],
    { A: { sex: 'unknown', notes: 'Not imported – Sex: Female' }, B: { sireName: 'A' } },
  ],
  [
    'parentNotOlder',
    ['Name,Born,Sire', 'A,2024,', 'B,2020,A', 'C,2021,A'],
    { A: { birthDate: null }, B: { birthDate: '2020', sireName: 'A' } },
  ],
  [
    'offspringNotYounger',
    ['Name,Born,Sire,Dam', 'A,2020', 'B,2020', 'C,2002,A,B'],
    { C: { birthDate: null, sireName: 'A', damName: 'B' } },
  ],
  ['ownParent', ['Name,Dam', 'A,A'], { A: { damId: null, notes: 'Not imported – Dam: A' } }],
  [
    'cycle',
    ['Name,Born,Dam', 'A,2010,C', 'B,2012,A', 'C,2014,B'],
    { A: { damId: null }, B: { damName: 'A' }, C: { damName: 'B' } },
  ],
  ['sameParents', ['Name,Sex,Sire,Dam', 'A,f', 'B,,A,A'], { B: { sireId: null, damName: 'A' } }],
  ['speciesMismatch', ['Name,Species,Sire', 'A,Dog', 'B,Cat,A'], { B: { sireId: null } }],
  ['futureDate', ['Name,Born', 'A,2031-01-01'], { A: { birthDate: null, notes: 'Not imported – Born: 2031-01-01' } }],
  [
    'deathBeforeBirth',
    ['Name,Born,Died', 'A,2020,2019'],
    { A: { birthDate: '2020', deathDate: null, isDeceased: true } },
  ],
])('repairs %s with one warning', async (code, lines, animals) => {
  expect(await importIntoEmptyTree(lines)).toMatchObject({ warningCodes: [code], animals });
});

test('names the rows of the animals in a warning', async () => {
  const { services } = await createTestCollection();
  const { warnings } = await importFile(services, { contents: 'Name,Sex,Sire\nBella,f,\n\nKit,,Bella' });
  expect(describeWarning(await createTestLocalizer(services), warnings[0])).toEqual({
    title: 'Bella (row 2)',
    message: 'Is female, but also the sire of Kit (row 4). The sex is left unknown.',
  });
});

test('imports a line of 12,000 generations that lists offspring first', async () => {
  const { services } = await createTestCollection();
  const lines = Array.from({ length: 12_000 }, (_value, index) => `${index + 1},${index + 2}`);
  expect((await importFile(services, { contents: ['id,sire', ...lines].join('\n') })).newCount).toBe(12_001);
});

describe('two files of contradictory rows', () => {
  const name = fc.constantFrom('A', 'B', 'C', 'D', 'E', 'a', '');
  const year = fc.constantFrom('', '2010', '2012', '2012-05-01', '2015', '2040');
  const row = fc.tuple(name, fc.constantFrom('m', 'f', ''), year, year, name, name);
  const file = fc.array(row, { maxLength: 6 }).map((rows) => ['Name,Sex,Born,Died,Sire,Dam', 'F', ...rows].join('\n'));

  async function checkProperty(checkTree) {
    const { services } = await createTestCollection();
    const property = fc.asyncProperty(file, file, async (firstContents, contents) => {
      const { treeId } = await importFile(services, { contents: firstContents });
      await importFile(services, { contents, treeId });
      await checkTree(services, treeId, contents);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  }

  test('leave only valid animals', () =>
    checkProperty(async (services, treeId) => {
      const animals = await readTreeAnimals(services, treeId);
      expect(() => computeInbreedingCoefficients(animals)).not.toThrow();
      for (const animal of animals) {
        expect(animal).toMatchObject(parseAnimalFields(animal, '2027-01-08'));
        await expect(
          services.database.runQuery((session) => checkNewParentage(session, animal)),
        ).resolves.toBeUndefined();
      }
    }));

  test('add no animal when the second is imported again', () =>
    checkProperty(async (services, treeId, contents) => {
      expect((await importFile(services, { contents, treeId })).newCount).toBe(0);
    }));
});
