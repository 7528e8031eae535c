import { Directory, File, Paths } from 'expo-file-system';

import { describeFileStoreContract } from '../../test/file-store-contract';
import { createDeviceFileStore } from './device-file-store';

// jest-expo runs expo-file-system's JavaScript on the package's own in-memory file system. Its `Directory.move`
// always nests the source, whereas iOS and Android rename it when the destination does not exist.
beforeEach(() => {
  jest.spyOn(Directory.prototype, 'move').mockImplementation(async function (destination) {
    if (destination.exists) this.moveSync(destination);
    else this.rename(destination.name);
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describeFileStoreContract(createDeviceFileStore);

describe('writeBytes on a full disk', () => {
  let handle;

  beforeEach(() => {
    handle = {
      writeBytes: () => {
        throw new Error('Unable to write to a file handle: No space left on device');
      },
      close: jest.fn(),
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  });

  test('rejects with the storageFull failure', async () => {
    await expect(createDeviceFileStore().writeBytes('cache/a.bin', Uint8Array.of(1))).rejects.toMatchObject({
      failure: { code: 'storageFull' },
    });
  });

  test('closes the file handle', async () => {
    await Promise.allSettled([createDeviceFileStore().writeBytes('cache/a.bin', Uint8Array.of(1))]);

    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});
