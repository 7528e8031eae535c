import { createHash } from 'node:crypto';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { sql } from 'drizzle-orm';

import { selectRecordCounts } from '../src/database/backup-queries';
import { createDatabase } from '../src/database/create-database';
import { photos } from '../src/database/schema';
import { UNMONITORED } from '../src/domain/progress';
import { createBackup } from '../src/operations/backup/create-backup';
import { restoreBackup } from '../src/operations/backup/restore-backup';
import { stageRestore } from '../src/operations/backup/stage-restore';
import { getPhotoPath, getThumbnailPath } from '../src/operations/photos/photo-paths';
import { runLaunchMaintenance } from '../src/operations/startup/run-launch-maintenance';
import { startApp } from '../src/operations/startup/start-app';
import { createTestCollection } from './builders';
import { createTestServices } from './services/create-test-services';

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Stores `contents` as they are, without encoding them as an image. */
export async function addRawPhoto({ database, fileStore }, animalId, fileName, contents) {
  await fileStore.writeBytes(getPhotoPath(database.getDataDirectory(), fileName), Buffer.from(contents));
  await fileStore.writeBytes(getThumbnailPath(database.getDataDirectory(), fileName), Buffer.from(`small ${fileName}`));
  const row = { id: fileName, animalId, fileName, width: 4, height: 3, sortOrder: 0 };
  await database.runTransaction((transaction) => transaction.insert(photos).values(row));
}

/** Returns a collection with one animal, whose photo `NAME.jpg` holds the text "photo of NAME". */
export async function createPhotoCollection(animalName, options?) {
  const collection = await createTestCollection(options);
  const animal = await collection.addAnimal(animalName);
  await addRawPhoto(collection.services, animal.id, `${animalName}.jpg`, `photo of ${animalName}`);
  return { ...collection, animal };
}

export async function createCleanInstallation() {
  const services = createTestServices();
  await startApp(services);
  return services;
}

export async function createBackupBytes(services) {
  const { archivePath } = await createBackup(services, UNMONITORED);
  return Buffer.from(await services.fileStore.readBytes(archivePath));
}

export async function stageBytes(services, bytes, monitor = UNMONITORED) {
  await services.fileStore.writeBytes('cache/picked/backup', bytes);
  return stageRestore(services, monitor, { pickedPath: 'cache/picked/backup' });
}

export async function restoreBytes(services, bytes) {
  await restoreBackup(services, UNMONITORED, await stageBytes(services, bytes));
}

/** Returns the contents of each entry, by name. */
export async function readZipEntries(bytes) {
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
  const contentsByName = {};
  for (const entry of entries) {
    contentsByName[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter(), { useWebWorkers: false }));
  }
  return contentsByName;
}

export async function writeZipEntries(contentsByName, level = 0) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { level, useWebWorkers: false, useCompressionStream: false });
  for (const [name, contents] of Object.entries(contentsByName)) {
    await zipWriter.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(contents))));
  }
  return Buffer.from(await zipWriter.close());
}

/** Returns a well-formed zip file in which `edit` has changed the `entries` or the `manifest`. */
export async function editBackup(bytes, edit) {
  const { 'manifest.json': manifestBytes, ...entries } = await readZipEntries(bytes);
  const manifest = JSON.parse(manifestBytes.toString());
  await edit({ entries, manifest });
  return writeZipEntries({ ...entries, 'manifest.json': JSON.stringify(manifest) });
}

/** Replaces text at the byte level, so that no size or checksum is updated. */
export function replaceText(bytes, text, replacement) {
  return Buffer.from(bytes.toString('latin1').replaceAll(text, replacement), 'latin1');
}

/** Returns every row of every table, and the bytes of every image as hexadecimal text. */
export async function readAllData({ database, fileStore }) {
  const rowsByTable = {};
  for (const name of Object.keys(await database.runQuery(selectRecordCounts))) {
    const rows = await database.runQuery((session) => session.values(sql`SELECT * FROM ${sql.identifier(name)}`));
    rowsByTable[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  const contentsByImage = {};
  for (const directoryName of ['photos', 'thumbnails']) {
    const directory = `${database.getDataDirectory()}/${directoryName}`;
    for (const name of await fileStore.listDirectory(directory)) {
      const bytes = await fileStore.readBytes(`${directory}/${name}`);
      contentsByImage[`${directoryName}/${name}`] = Buffer.from(bytes).toString('hex');
    }
  }
  return { rowsByTable, contentsByImage };
}

/** Returns the services of the same installation after its process has ended. */
export function terminateApp(services) {
  services.sqliteDriver.closeAllConnections();
  return { ...services, database: createDatabase() };
}

export async function relaunchApp(previousServices) {
  const services = terminateApp(previousServices);
  await startApp(services);
  await runLaunchMaintenance(services, { isDatabaseOpen: true, deletionDelayMs: 0 });
  return services;
}

/** Returns the services of a terminated installation whose database cannot be opened. */
export async function corruptDatabase(previousServices) {
  const databasePath = `${previousServices.database.getDataDirectory()}/pedigree.db`;
  const services = terminateApp(previousServices);
  await services.fileStore.writeBytes(databasePath, Buffer.from('corrupt database'));
  return services;
}
