const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

/** Declares the tests that every FileStore must pass. `createFileStore` returns an empty store. */
export function describeFileStoreContract(createFileStore) {
  describe('FileStore contract', () => {
    let fileStore;

    beforeEach(async () => {
      fileStore = createFileStore();
      await fileStore.writeBytes('documents/data/1/a.bin', BYTES);
    });

    test.each(['Ch. Blue Moon.pdf', 'Doe #12?.pdf', '100% Rex %20.pdf', 'Größe [1] | 桜.pdf'])(
      'keeps the file name %s',
      async (fileName) => {
        await fileStore.writeBytes(`cache/exports/${fileName}`, BYTES);

        expect(await fileStore.listDirectory('cache/exports')).toEqual([fileName]);
      },
    );

    test('rejects a path that leaves its storage root', async () => {
      await expect(fileStore.writeBytes('cache/../a.bin', BYTES)).rejects.toThrow('".." segment');
    });

    test.each([
      ['documents/data/1/a.bin', true],
      ['documents/data', true],
      ['cache/data', false],
    ])('hasEntry(%s) returns %s', async (path, expected) => {
      expect(await fileStore.hasEntry(path)).toBe(expected);
    });

    test('writeBytes replaces longer contents', async () => {
      await fileStore.writeBytes('documents/data/1/a.bin', Uint8Array.of(9));

      expect(await fileStore.readBytes('documents/data/1/a.bin')).toEqual(Uint8Array.of(9));
    });

    test('readBase64 encodes the contents', async () => {
      expect(await fileStore.readBase64('documents/data/1/a.bin')).toBe('AQIDBAU=');
    });

    test('getFileSize returns the byte count', async () => {
      expect(await fileStore.getFileSize('documents/data/1/a.bin')).toBe(5);
    });

    test('getFileSize rejects for a missing file', async () => {
      await expect(fileStore.getFileSize('documents/missing.bin')).rejects.toThrow('missing.bin');
    });

    test('listDirectory returns no names for a missing directory', async () => {
      expect(await fileStore.listDirectory('documents/missing')).toEqual([]);
    });

    test('createDirectory keeps the contents of an existing directory', async () => {
      await fileStore.createDirectory('documents/data/1');

      expect(await fileStore.listDirectory('documents/data/1')).toEqual(['a.bin']);
    });

    test.each([
      [1, 2, [2, 3]],
      [3, 10, [4, 5]],
    ])('a reader at offset %i with length %i returns %j', async (offset, length, expected) => {
      const reader = await fileStore.openReader('documents/data/1/a.bin');
      const bytes = await reader.readBytes(offset, length);
      await reader.close();

      expect([...bytes]).toEqual(expected);
    });

    test('a writer appends its chunks in order', async () => {
      const writer = await fileStore.openWriter('cache/backups/b.zip');
      await writer.appendBytes(BYTES.subarray(3));
      await writer.appendBytes(BYTES.subarray(0, 1));
      await writer.close();

      expect(await fileStore.readBytes('cache/backups/b.zip')).toEqual(Uint8Array.of(4, 5, 1));
    });

    test.each(['copyFile', 'moveEntry'])('%s creates the parent directories of its destination', async (method) => {
      await fileStore[method]('documents/data/1/a.bin', 'cache/new/nested/b.bin');

      expect(await fileStore.readBytes('cache/new/nested/b.bin')).toEqual(BYTES);
    });

    test.each(['copyFile', 'moveEntry'])('%s rejects an existing destination', async (method) => {
      await fileStore.writeBytes('cache/b.bin', BYTES);

      await expect(fileStore[method]('documents/data/1/a.bin', 'cache/b.bin')).rejects.toThrow('already exists');
    });

    test('moveEntry renames a directory with its contents', async () => {
      await fileStore.moveEntry('documents/data/1', 'documents/data/2');

      expect(await fileStore.listDirectory('documents/data/2')).toEqual(['a.bin']);
    });

    test('moveEntry does not move a directory into an existing one', async () => {
      await fileStore.createDirectory('documents/data/2');

      await expect(fileStore.moveEntry('documents/data/1', 'documents/data/2')).rejects.toThrow('already exists');
    });

    test('deleteEntry deletes a directory with its contents', async () => {
      await fileStore.deleteEntry('documents/data/1');

      expect(await fileStore.listDirectory('documents/data')).toEqual([]);
    });

    test('deleteEntry accepts a missing path', async () => {
      await expect(fileStore.deleteEntry('documents/missing')).resolves.toBeUndefined();
    });
  });
}
