import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { selectRecordCounts } from '../../src/database/backup-queries';
import { getAnimalDetail } from '../../src/operations/animals/get-animal-detail';
import { listAnimals } from '../../src/operations/animals/list-animals';
import { getPlanDetail } from '../../src/operations/breeding/get-plan-detail';
import { listCustomFields } from '../../src/operations/custom-fields/list-custom-fields';
import { getLitterDetail } from '../../src/operations/litters/get-litter-detail';
import { listPhotos } from '../../src/operations/photos/list-photos';
import { getPhotoPath, getThumbnailPath } from '../../src/operations/photos/photo-paths';
import { getSale } from '../../src/operations/sales/get-sale';
import { getSettings } from '../../src/operations/settings/get-settings';
import { listSpecies } from '../../src/operations/species/list-species';
import { startApp } from '../../src/operations/startup/start-app';
import { listTrees } from '../../src/operations/trees/list-trees';
import { computeSha256, createCleanInstallation, restoreBytes } from '../backup-builders';
import { createTestServices } from '../services/create-test-services';

/** These files stand for the data on keepers' phones and never change. A failure here needs a migration. */
function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/format-1', fileName));
}

async function openDatabaseFixture() {
  const services = createTestServices();
  await services.fileStore.writeBytes('documents/data/1/pedigree.db', readFixture('pedigree.db'));
  await startApp(services);
  return services;
}

async function restoreBackupFixture() {
  const services = await createCleanInstallation();
  await restoreBytes(services, readFixture('backup.zip'));
  return services;
}

function readSchema({ database }) {
  return database.runQuery((session) => session.values(sql`SELECT type, name, sql FROM sqlite_master ORDER BY name`));
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_name, loadFixture) => {
  let services;
  beforeAll(async () => {
    services = await loadFixture();
  });

  test('migrates to the schema of a new database', async () => {
    expect(await readSchema(services)).toEqual(await readSchema(await createCleanInstallation()));
  });

  test('keeps the rows of every table', async () => {
    expect(await services.database.runQuery(selectRecordCounts)).toMatchObject({
      animal_tags: 1,
      animals: 4,
      breeding_plans: 1,
      custom_field_values: 6,
      custom_fields: 6,
      journal_notes: 1,
      litters: 1,
      milestone_completions: 2,
      milestones: 2,
      photos: 2,
      sales: 1,
      settings: 1,
      species: 33,
      tags: 1,
      trees: 1,
    });
  });

  test('keeps the settings', async () => {
    expect(await getSettings(services)).toMatchObject({
      language: 'de',
      dateFormat: 'yearMonthDay',
      weightUnit: 'g',
      defaultGenerationCount: 5,
      hasCompletedOnboarding: true,
      activeTreeId: 'tree',
      breederName: 'Søren Müller',
      breederAddress: 'Hauptstraße 1\nKöln',
    });
  });

  test('keeps the tree', async () => {
    expect(await listTrees(services)).toMatchObject([{ name: 'Löwenköpfchen', animalCount: 4 }]);
  });

  test('keeps an added species', async () => {
    expect(await listSpecies(services)).toContainEqual(expect.objectContaining({ name: 'Dègue', gestationDays: 90 }));
  });

  test('keeps an animal', async () => {
    expect(await getAnimalDetail(services, 'dam')).toMatchObject({
      name: 'Zoë',
      sex: 'female',
      species: { builtInKey: 'rabbit' },
      breed: 'Bélier',
      color: 'Weiß',
      birthDate: '2025-03-14',
      registrationNo: 'DE-0042',
      notes: 'Mag Möhren 🥕',
      dam: { name: 'Żaneta' },
      tags: [{ name: 'Élite' }],
      customValues: {
        text: '00985112',
        number: '7.5',
        weight: '1620',
        date: '2026-05-04',
        choice: 'Grün',
        bool: 'true',
      },
    });
  });

  test('keeps partial dates', async () => {
    expect(await getAnimalDetail(services, 'granddam')).toMatchObject({ birthDate: '2019', deathDate: '2026-02' });
  });

  test.each(['zoe', '0042', '00985'])('has a search key that matches "%s"', async (searchText) => {
    expect(await listAnimals(services, { treeId: 'tree', searchText })).toMatchObject([{ name: 'Zoë' }]);
  });

  test('keeps the custom fields', async () => {
    expect(await listCustomFields(services)).toMatchObject([
      { label: 'Chip', type: 'text', showOnCertificate: true },
      { label: 'Ohrlänge', type: 'number', unit: 'cm' },
      { label: 'Gewicht', type: 'weight' },
      { label: 'Impfung', type: 'date' },
      { label: 'Augen', type: 'choice', choices: ['Braun', 'Grün'] },
      { label: 'Gekört', type: 'bool' },
    ]);
  });

  test('keeps the sale', async () => {
    expect(await getSale(services, 'sire')).toMatchObject({
      status: 'sold',
      priceMinor: 4550,
      currency: 'EUR',
      buyerNote: 'João',
      saleDate: '2027-01-05',
    });
  });

  test('keeps the breeding plan', async () => {
    expect(await getPlanDetail(services, 'plan')).toMatchObject({
      status: 'delivered',
      sire: { name: 'さくら丸' },
      matingDate: '2026-12-01',
      gestationDays: 31,
      notes: [{ noteDate: '2026-12-15', text: 'Trächtig' }],
      matingTasks: [{ label: 'Nistkasten', date: '2026-12-28', completedDate: '2027-01-08' }],
    });
  });

  test('keeps the litter', async () => {
    expect(await getLitterDetail(services, 'litter')).toMatchObject({
      birthDate: '2027-01-01',
      bornCount: 2,
      aliveCount: 1,
      animals: [{ name: 'Niño' }],
      tasks: [{ label: 'Nest prüfen', completedDate: '2027-01-08' }],
    });
  });
});

describe('the images of the version 1 backup', () => {
  let services;
  beforeAll(async () => {
    services = await restoreBackupFixture();
  });

  async function hashImage(getPath, fileName) {
    return computeSha256(await services.fileStore.readBytes(getPath(services.database.getDataDirectory(), fileName)));
  }

  test.each([
    ['photo', getPhotoPath, '9ad127d6f51abf636ce8ecd7beccace8b2148f1f0f964b3aca1754b55bcc27f9'],
    ['thumbnail', getThumbnailPath, '9ad127d6f51abf636ce8ecd7beccace8b2148f1f0f964b3aca1754b55bcc27f9'],
  ])('include the %s', async (_name, getPath, expectedDigest) => {
    const [{ fileName }] = await listPhotos(services, 'dam');

    expect(await hashImage(getPath, fileName)).toBe(expectedDigest);
  });

  test('include the logo', async () => {
    const { logoFileName } = await getSettings(services);

    expect(await hashImage(getPhotoPath, logoFileName)).toBe(
      '52c817d5abd69aedbfe0826d1e8f7e10b7e7e04b59a6ec83205ccc88b9a534b5',
    );
  });
});
