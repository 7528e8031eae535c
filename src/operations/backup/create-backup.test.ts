import { execFileSync } from 'node:child_process';

import { sql } from 'drizzle-orm';

import {
  computeSha256,
  corruptDatabase,
  createBackupBytes,
  createPhotoCollection,
  readZipEntries,
} from '../../../test/backup-builders';
import { UNMONITORED } from '../../domain/progress';
import { getBackupState } from './backup-state';
import { createBackup } from './create-backup';

test('writes a zip file that unzip accepts', async () => {
  const { services } = await createPhotoCollection('Clover');

  const { archivePath } = await createBackup(services, UNMONITORED);

  const output = execFileSync('unzip', ['-t', services.fileStore.getAbsolutePath(archivePath)], { encoding: 'utf8' });
  expect(output).toContain('No errors detected');
});

test('archives the files that the database refers to', async () => {
  const { services } = await createPhotoCollection('Clover');
  await services.fileStore.writeBytes('documents/data/1/photos/orphan.jpg', Buffer.from('orphan'));
  await services.fileStore.writeBytes('documents/data/1/photos/logo.png', Buffer.from('logo'));
  await services.database.runQuery((session) => session.run(sql`UPDATE settings SET logo_file_name = 'logo.png'`));

  const entries = await readZipEntries(await createBackupBytes(services));

  expect(Object.keys(entries)).toEqual([
    'pedigree.db',
    'photos/Clover.jpg',
    'photos/logo.png',
    'thumbnails/Clover.jpg',
    'manifest.json',
  ]);
});

test('describes the contents in the manifest', async () => {
  const { services } = await createPhotoCollection('Clover');
  services.clock.setCurrentTime(new Date('2027-02-03T10:00:00Z'));

  const entries = await readZipEntries(await createBackupBytes(services));

  expect(JSON.parse(entries['manifest.json'])).toEqual({
    format: 'animal-pedigree-tracker-backup',
    version: 1,
    createdAt: '2027-02-03T10:00:00.000Z',
    appVersion: '1.0.0',
    recordCounts: expect.objectContaining({ trees: 1, animals: 1, photos: 1, litters: 0 }),
    databaseSha256: computeSha256(entries['pedigree.db']),
    fileSha256: {
      'photos/Clover.jpg': computeSha256('photo of Clover'),
      'thumbnails/Clover.jpg': computeSha256('small Clover.jpg'),
    },
  });
});

test('names the file after the local time', async () => {
  const { services } = await createPhotoCollection('Clover');

  expect((await createBackup(services, UNMONITORED)).fileName).toBe('pedigree-backup-2027-01-08-1200.zip');
});

test('reports a missing photo file', async () => {
  const { services } = await createPhotoCollection('Clover');
  await services.fileStore.deleteEntry('documents/data/1/photos/Clover.jpg');

  expect((await createBackup(services, UNMONITORED)).summary.missingPhotoCount).toBe(1);
});

test('records the last backup time', async () => {
  const { services } = await createPhotoCollection('Clover');
  services.clock.setCurrentTime(new Date('2027-02-03T10:00:00Z'));

  await createBackup(services, UNMONITORED);

  expect((await getBackupState(services)).lastBackup.createdAt).toBe('2027-02-03T10:00:00.000Z');
});

test('reports progress that rises to 1', async () => {
  const { services } = await createPhotoCollection('Clover');
  const fractions = [];

  await createBackup(services, { ...UNMONITORED, onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions.filter((fraction) => fraction < 1).sort(), 1]);
});

test('leaves no file when it is cancelled', async () => {
  const { services } = await createPhotoCollection('Clover');

  await expect(createBackup(services, { ...UNMONITORED, signal: { aborted: true } })).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });

  expect(await services.fileStore.listDirectory('documents/backups')).toEqual([]);
});

test('states how much space is missing', async () => {
  const { services } = await createPhotoCollection('Clover');
  services.fileStore.getAvailableByteCount = async () => 20_000_000;

  await expect(createBackup(services, UNMONITORED)).rejects.toMatchObject({
    failure: { code: 'notEnoughSpace', missingMegabyteCount: 31 },
  });
});

test('reports a disk that fills up while the archive is written', async () => {
  const { services } = await createPhotoCollection('Clover');
  const monitor = { ...UNMONITORED, onProgress: () => (services.fileStore.isStorageFull = true) };

  await expect(createBackup(services, monitor)).rejects.toMatchObject({ failure: { code: 'storageFull' } });
});

test('rejects an archive that the disk stored wrongly', async () => {
  const { services } = await createPhotoCollection('Clover');
  const { openWriter } = services.fileStore;
  services.fileStore.openWriter = async (path) => {
    const { appendBytes, close } = await openWriter(path);
    const isPhoto = (bytes) => Buffer.from(bytes).includes('photo of Clover');
    return { appendBytes: (bytes) => appendBytes(isPhoto(bytes) ? new Uint8Array(bytes.length) : bytes), close };
  };

  await expect(createBackup(services, UNMONITORED)).rejects.toMatchObject({ failure: { code: 'backupDamaged' } });
});

test('refuses to back up a corrupt database', async () => {
  const services = await corruptDatabase((await createPhotoCollection('Clover')).services);

  await expect(createBackup(services, UNMONITORED)).rejects.toMatchObject({ failure: { code: 'recordsUnreadable' } });
});
