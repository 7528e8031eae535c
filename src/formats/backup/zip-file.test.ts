import { readFileSync } from 'node:fs';

import { createZipWriter, listZipEntries } from './zip-file';

const GLOBALS_MISSING_ON_HERMES = [
  'Blob',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'Response',
  'WebAssembly',
];

/** zip.js loads on first use, so in this file it finds the phone's globals instead of Node's. */
beforeAll(() => {
  for (const name of GLOBALS_MISSING_ON_HERMES) Object.defineProperty(globalThis, name, { value: undefined });
  Object.assign(globalThis, jest.requireActual('abort-controller/dist/abort-controller'));
  new Function(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'))();
});

async function writeZipFile(textsByName) {
  const chunks = [];
  const zipWriter = await createZipWriter({ appendBytes: async (bytes) => chunks.push(bytes) }, new Date(2027, 0, 8));
  for (const [name, text] of Object.entries(textsByName))
    await zipWriter.addEntry(name, Uint8Array.from(Buffer.from(text)));
  await zipWriter.finishArchive();
  const bytes = Uint8Array.from(Buffer.concat(chunks));
  return { byteCount: bytes.length, readBytes: async (offset, length) => bytes.slice(offset, offset + length) };
}

test("reads back an entry with React Native's globals", async () => {
  const [entry] = await listZipEntries(await writeZipFile({ 'photo.jpg': 'before PK\x07\x08 after' }), 1);

  expect(Buffer.from(await entry.readBytes({ checkCrc32: true })).toString()).toBe('before PK\x07\x08 after');
});

test('returns null for more than maxEntryCount entries', async () => {
  expect(await listZipEntries(await writeZipFile({ first: '1', second: '2' }), 1)).toBeNull();
});

test('does not report a failed read as a format error', async () => {
  const file = await writeZipFile({ first: '1' });
  const readError = new Error('I/O error');
  file.readBytes = () => Promise.reject(readError);

  await expect(listZipEntries(file, 1)).rejects.toBe(readError);
});
