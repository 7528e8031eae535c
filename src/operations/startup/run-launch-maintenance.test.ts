import { createTestServices } from '../../../test/services/create-test-services';
import { runLaunchMaintenance } from './run-launch-maintenance';

const OPTIONS = { isDatabaseOpen: true, deletionDelayMs: 0 };

/** Directory 10 is active. */
async function createInstallationWithFile(path) {
  const services = createTestServices();
  await services.fileStore.createDirectory('documents/data/10');
  await services.fileStore.writeBytes(path, new Uint8Array(1));
  return services;
}

test.each([
  'cache/exports/earlier/Clover.pdf',
  'cache/picked/earlier',
  'documents/backups/staging-earlier/pedigree-backup.zip',
  'documents/data/staging-earlier/pedigree.db',
  'documents/data/9/pedigree.db',
])('deletes %s', async (path) => {
  const services = await createInstallationWithFile(path);

  await runLaunchMaintenance(services, OPTIONS);

  expect(await services.fileStore.hasEntry(path)).toBe(false);
});

test.each(['documents/data/10/pedigree.db', 'documents/backups/1799409600000-id/pedigree-backup.zip'])(
  'keeps %s',
  async (path) => {
    const services = await createInstallationWithFile(path);

    await runLaunchMaintenance(services, OPTIONS);

    expect(await services.fileStore.hasEntry(path)).toBe(true);
  },
);

test('keeps a superseded directory while the active one cannot be opened', async () => {
  const services = await createInstallationWithFile('documents/data/9/pedigree.db');

  await runLaunchMaintenance(services, { ...OPTIONS, isDatabaseOpen: false });

  expect(await services.fileStore.hasEntry('documents/data/9/pedigree.db')).toBe(true);
});

test('keeps an export that is written after the launch', async () => {
  const services = await createInstallationWithFile('cache/exports/earlier/Clover.pdf');

  const maintenance = runLaunchMaintenance(services, { ...OPTIONS, deletionDelayMs: 20 });
  await new Promise(setImmediate);
  await services.fileStore.writeBytes('cache/exports/current/Clover.pdf', new Uint8Array(1));
  await maintenance;

  expect(await services.fileStore.listDirectory('cache/exports')).toEqual(['current']);
});
