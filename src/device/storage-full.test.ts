import { Paths } from 'expo-file-system';

import { runFileWrite, runSqliteCall } from './storage-full';

const STORAGE_FULL = { failure: { code: 'storageFull' } };

afterEach(() => jest.restoreAllMocks());

test("runFileWrite recognizes Android's ENOSPC message", async () => {
  const error = new Error('java.io.IOException: write failed: ENOSPC (No space left on device)');

  await expect(runFileWrite(() => Promise.reject(error))).rejects.toMatchObject(STORAGE_FULL);
});

test('runFileWrite recognizes a translated iOS error by the free space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  const error = new Error('Auf dem Volume ist nicht genügend Speicherplatz vorhanden.');

  await expect(runFileWrite(() => Promise.reject(error))).rejects.toMatchObject(STORAGE_FULL);
});

test('runFileWrite rethrows another error', async () => {
  const error = new Error('Permission denied');

  await expect(runFileWrite(() => Promise.reject(error))).rejects.toBe(error);
});

test('runSqliteCall rethrows a constraint error on a nearly full disk', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
  const error = new Error('Error code 19: FOREIGN KEY constraint failed');

  await expect(runSqliteCall(() => Promise.reject(error))).rejects.toBe(error);
});
