import BetterSqlite from 'better-sqlite3';

import {
  computeSha256,
  createBackupBytes,
  createCleanInstallation,
  createPhotoCollection,
  editBackup,
  readAllData,
  replaceText,
  stageBytes,
  writeZipEntries,
} from '../../../test/backup-builders';
import { UNMONITORED } from '../../domain/progress';

let backupBytes;
beforeAll(async () => {
  backupBytes = await createBackupBytes((await createPhotoCollection('Clover')).services);
});

/** Changes the archived database and updates its hash, so that only the database checks can notice. */
function editDatabaseBytes(transformBytes) {
  return editBackup(backupBytes, ({ entries, manifest }) => {
    entries['pedigree.db'] = transformBytes(entries['pedigree.db']);
    manifest.databaseSha256 = computeSha256(entries['pedigree.db']);
  });
}

function editDatabase(script) {
  return editDatabaseBytes((bytes) => new BetterSqlite(bytes).exec(`PRAGMA foreign_keys = OFF; ${script}`).serialize());
}

function editManifest(changes) {
  return editBackup(backupBytes, ({ manifest }) => Object.assign(manifest, changes));
}

function editEntries(changes) {
  return editBackup(backupBytes, ({ entries }) => Object.assign(entries, changes));
}

/** Adds a listed entry. Its name is patched in afterwards, because a zip writer refuses some of these names. */
async function addListedEntry(name, contents = 'extra') {
  const placeholder = 'Q'.repeat(name.length);
  const bytes = await editBackup(backupBytes, ({ entries, manifest }) => {
    entries[placeholder] = contents;
    manifest.fileSha256[placeholder] = computeSha256(contents);
  });
  return replaceText(bytes, placeholder, name);
}

function declareEntrySize(name, byteCount) {
  const bytes = Buffer.from(backupBytes);
  // In a central directory record, the uncompressed size starts 22 bytes before the name.
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf(name) - 22);
  return bytes;
}

const FILES_BY_FAILURE_CODE = {
  backupDamaged: {
    'an altered photo': () => replaceText(backupBytes, 'photo of Clover', 'photo of Barley'),
    'a replaced photo with a valid CRC': () => editEntries({ 'photos/Clover.jpg': 'another photo' }),
    'an altered database': () => replaceText(backupBytes, 'Holland Lops', 'Holland Pops'),
    'an altered manifest': () => replaceText(backupBytes, '"createdAt": "2027', '"createdAt": "2026'),
    'a missing photo': () => editBackup(backupBytes, ({ entries }) => delete entries['photos/Clover.jpg']),
    'a missing database': () => editBackup(backupBytes, ({ entries }) => delete entries['pedigree.db']),
    'a missing manifest': () => replaceText(backupBytes, 'manifest.json', 'otherfile.txt'),
    'an invalid manifest': () => editManifest({ createdAt: 'yesterday' }),
    'a creation time that is not an instant': () => editManifest({ createdAt: '2027-W01' }),
    'an unlisted entry': () => editEntries({ 'photos/extra.jpg': 'extra' }),
    'a duplicate entry': () => addListedEntry('photos/Clover.jpg', 'photo of Clover'),
    'a file truncated by half': () => backupBytes.subarray(0, backupBytes.length / 2),
    'a file truncated by one byte': () => backupBytes.subarray(0, -1),
    'a wrong record count': () => editBackup(backupBytes, ({ manifest }) => (manifest.recordCounts.animals = 2)),
    'a corrupt database': () => editDatabaseBytes((bytes) => bytes.fill(7, 8192)),
    'a broken parent link': () => editDatabase(`UPDATE animals SET sire_id = 'missing'`),
    'a missing column': () => editDatabase('ALTER TABLE animals DROP COLUMN notes'),
    'a photo row that leaves its directory': () => editDatabase(`UPDATE photos SET file_name = '../pedigree.db'`),
    'an entry in the parent directory': () => addListedEntry('../1/pedigree.db'),
    'an entry that leaves the photo directory': () => addListedEntry('photos/../../1/pedigree.db'),
    'an entry with an absolute path': () => addListedEntry('/photos/extra.jpg'),
    'an entry with backslashes': () => addListedEntry('photos\\..\\extra.jpg'),
    'a write-ahead log entry': () => addListedEntry('pedigree.db-wal'),
  },
  notABackup: {
    'an empty file': () => Buffer.alloc(0),
    'a text file': () => Buffer.from('Name,Sex,Sire,Dam\nClover,female,Barley,Hazel\n'),
    'another zip file': () => writeZipEntries({ 'notes.txt': 'hay' }),
    "another app's manifest": () => writeZipEntries({ 'manifest.json': '{"version": 3}' }),
  },
  backupTooNew: {
    'a newer manifest': () => editManifest({ version: 2, fileSha256: undefined }),
    'a newer database': () => editDatabase('PRAGMA user_version = 999'),
  },
  backupTooLarge: {
    'a photo above 50 MB': () => declareEntrySize('photos/Clover.jpg', 50_000_001),
    'a manifest above 50 MB': () => declareEntrySize('manifest.json', 50_000_001),
    'a database above 500 MB': () => declareEntrySize('pedigree.db', 500_000_001),
  },
};

describe.each(Object.entries(FILES_BY_FAILURE_CODE))('%s', (code, filesByDescription) => {
  describe.each(Object.entries(filesByDescription))('%s', (_description, createFile) => {
    let services, originalData, error;
    beforeAll(async () => {
      ({ services } = await createPhotoCollection('Hazel'));
      originalData = await readAllData(services);
      error = await stageBytes(services, await createFile()).catch((reason) => reason);
    });

    test('is refused', () => {
      expect(error).toMatchObject({ failure: { code } });
    });

    test('leaves the data unchanged', async () => {
      expect(await readAllData(services)).toEqual(originalData);
    });

    test('leaves no staging directory', async () => {
      expect(await services.fileStore.listDirectory('documents/data')).toEqual(['1']);
    });
  });
});

test('refuses a backup that does not fit on the disk', async () => {
  const services = await createCleanInstallation();
  services.fileStore.getAvailableByteCount = async () => 1000;

  await expect(stageBytes(services, backupBytes)).rejects.toMatchObject({ failure: { code: 'notEnoughSpace' } });
});

test('describes what will replace what', async () => {
  const { services } = await createPhotoCollection('Hazel', { animalCount: 3 });

  expect(await stageBytes(services, backupBytes)).toMatchObject({
    summary: { recordCounts: { animals: 1 } },
    currentData: { status: 'readable', recordCounts: { animals: 4 } },
  });
});

test('counts the photos that the backup lacks', async () => {
  const { services } = await createPhotoCollection('Hazel');
  await services.fileStore.deleteEntry('documents/data/1/photos');

  const { summary } = await stageBytes(services, await createBackupBytes(services));

  expect(summary.missingPhotoCount).toBe(1);
});

test("deletes the picker's copy of the file", async () => {
  const services = await createCleanInstallation();

  await stageBytes(services, backupBytes);

  expect(await services.fileStore.listDirectory('cache/picked')).toEqual([]);
});

test('leaves no staging directory when it is cancelled', async () => {
  const services = await createCleanInstallation();

  await expect(stageBytes(services, backupBytes, { ...UNMONITORED, signal: { aborted: true } })).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });

  expect(await services.fileStore.listDirectory('documents/data')).toEqual(['1']);
});
