import sharp from 'sharp';

import { createTestServices } from './create-test-services';

const REQUEST = { sourcePath: 'cache/source', destinationPath: 'cache/photo.jpg', maxEdgePixels: 20, format: 'jpeg' };

test('scales a rotated photo by its upright size', async () => {
  const { fileStore, imageProcessor } = createTestServices();
  const source = sharp({ create: { width: 40, height: 30, channels: 3, background: 'green' } });
  await fileStore.writeBytes('cache/source', await source.withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect(await imageProcessor.encodeImage(REQUEST)).toEqual({ width: 15, height: 20 });
});

test('rejects a file that is not an image with the invalidValue failure', async () => {
  const { fileStore, imageProcessor } = createTestServices();
  await fileStore.writeBytes('cache/source', Uint8Array.of(1, 2, 3));

  await expect(imageProcessor.encodeImage(REQUEST)).rejects.toMatchObject({ failure: { code: 'invalidValue' } });
});
