import { ImageManipulator } from 'expo-image-manipulator';

import { createDeviceImageProcessor } from './device-image-processor';
import { getFile } from './storage-files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const REQUEST = { sourcePath: 'cache/picked/a', destinationPath: 'documents/a', maxEdgePixels: 2048, format: 'jpeg' };
const unreleasedObjects = new Set();
const processor = createDeviceImageProcessor();

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** The saved file contains the name of its format. */
function createContext(sourceWidth, sourceHeight) {
  let scale = 1;
  const context = createSharedObject({
    resize: ({ width, height }) => {
      scale = width ? width / sourceWidth : height / sourceHeight;
      return context;
    },
    renderAsync: async () => {
      const size = { width: sourceWidth * scale, height: sourceHeight * scale };
      return createSharedObject({
        ...size,
        saveAsync: async ({ format }) => ({ ...size, uri: 'file:///mock/cache/result', base64: btoa(format) }),
      });
    },
  });
  return context;
}

beforeEach(() => {
  unreleasedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(() => createContext(4096, 3072));
});

test.each([
  [4096, 3072, { width: 2048, height: 1536 }],
  [3072, 4096, { width: 1536, height: 2048 }],
  [640, 480, { width: 640, height: 480 }],
])('writes a %i by %i image as %j', async (width, height, expected) => {
  ImageManipulator.manipulate.mockImplementation(() => createContext(width, height));

  expect(await processor.encodeImage(REQUEST)).toEqual(expected);
});

test.each(['jpeg', 'png'])('writes a %s file at destinationPath', async (format) => {
  await processor.encodeImage({ ...REQUEST, format });

  expect(await getFile('documents/a').text()).toBe(format);
});

test('releases every native object', async () => {
  await processor.encodeImage(REQUEST);

  expect(unreleasedObjects.size).toBe(0);
});

test('decodes one image at a time', async () => {
  const unreleasedCounts = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    unreleasedCounts.push(unreleasedObjects.size);
    return createContext(4096, 3072);
  });

  await Promise.all([processor.encodeImage(REQUEST), processor.encodeImage(REQUEST)]);

  expect(unreleasedCounts).toEqual([0, 0]);
});

test('rejects an undecodable file with the invalidValue failure', async () => {
  const renderAsync = jest.fn().mockRejectedValue(new Error('Could not load the image'));
  ImageManipulator.manipulate.mockImplementation(() => createSharedObject({ renderAsync }));

  await expect(processor.encodeImage(REQUEST)).rejects.toMatchObject({ failure: { code: 'invalidValue' } });
});
