import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { loadSampleCollection } from '../../../dev/sample/load-sample-collection';
import {
  addRawPhoto,
  createBackupBytes,
  createCleanInstallation,
  readAllData,
  restoreBytes,
} from '../../../test/backup-builders';
import { createTestCollection } from '../../../test/builders';
import { getPhotoPath } from '../photos/photo-paths';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06', 'PK\x06\x06', 'PK\x06\x07'];

const imageArbitrary = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 64 }), fc.constantFrom(...ZIP_SIGNATURES)), { maxLength: 12 })
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));

const collectionArbitrary = fc.record({
  animals: fc.array(
    fc.record({ notes: fc.string({ unit: 'grapheme' }), images: fc.array(imageArbitrary, { maxLength: 3 }) }),
    { maxLength: 5 },
  ),
  logo: fc.option(imageArbitrary),
});

/** Each animal is the sire of the next. */
async function createCollection({ animals, logo }) {
  const { services, addAnimal } = await createTestCollection();
  let sireId = null;
  for (const [animalIndex, { notes, images }] of animals.entries()) {
    const { id } = await addAnimal(`Kit ${animalIndex}`, { notes, sireId });
    for (const [imageIndex, bytes] of images.entries())
      await addRawPhoto(services, id, `${id}-${imageIndex}.jpg`, bytes);
    sireId = id;
  }
  if (logo) {
    await services.fileStore.writeBytes(getPhotoPath(services.database.getDataDirectory(), 'logo.png'), logo);
    await services.database.runQuery((session) => session.run(sql`UPDATE settings SET logo_file_name = 'logo.png'`));
  }
  return services;
}

async function expectRoundTrip(services) {
  const cleanInstallation = await createCleanInstallation();

  await restoreBytes(cleanInstallation, await createBackupBytes(services));

  expect(await readAllData(cleanInstallation)).toEqual(await readAllData(services));
}

test('a restore on a clean installation reproduces any collection', async () => {
  await fc.assert(
    fc.asyncProperty(collectionArbitrary, async (collection) => expectRoundTrip(await createCollection(collection))),
    {
      seed: 5,
      numRuns: 25,
      examples: [[{ animals: [{ notes: '', images: [Buffer.from(ZIP_SIGNATURES.join(''))] }], logo: null }]],
    },
  );
});

test('a restore reproduces a photo that is itself a backup', async () => {
  const innerBackup = await createBackupBytes(await createCleanInstallation());

  await expectRoundTrip(await createCollection({ animals: [], logo: innerBackup }));
});

test('a restore reproduces the sample collection, which has rows in every table', async () => {
  const services = await createCleanInstallation();
  await loadSampleCollection(services);
  expect(Object.values((await readAllData(services)).rowsByTable)).not.toContainEqual([]);

  await expectRoundTrip(services);
});
