import { File, Paths } from 'expo-file-system';

import { getDirectory, getFile, importPickedFile, saveGeneratedFile } from './storage-files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return uri;
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

test("importPickedFile keeps the user's original behind a content URI", async () => {
  const uri = createFile('content://downloads/document/7');

  await importPickedFile(uri);

  expect(new File(uri).exists).toBe(true);
});

test("importPickedFile removes the picker's temporary copy", async () => {
  const uri = createFile('file:///tmp/Inbox/herd.csv');

  await importPickedFile(uri);

  expect(new File(uri).exists).toBe(false);
});

test('importPickedFile deletes a partial copy', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write('partial');
    throw new Error('No space left on device');
  });

  await Promise.allSettled([importPickedFile('content://downloads/document/7')]);

  expect(getDirectory('cache/picked').list()).toEqual([]);
});

test('saveGeneratedFile writes the returned contents, not the truncated temporary file', async () => {
  await saveGeneratedFile({ uri: createFile('file:///mock/cache/temporary.jpg'), base64: 'AQID' }, 'cache/new/a.jpg');

  expect(await getFile('cache/new/a.jpg').bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('saveGeneratedFile deletes the temporary file', async () => {
  const uri = createFile('file:///mock/cache/temporary.jpg');

  await saveGeneratedFile({ uri, base64: 'AQID' }, 'cache/a.jpg');

  expect(new File(uri).exists).toBe(false);
});
