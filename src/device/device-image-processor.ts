import { Mutex } from 'async-mutex';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { FailureError } from '../domain/failures/failure';
import type { ImageEncodingRequest, ImageProcessor, ImageSize } from '../services/image-processor';
import { saveGeneratedFile } from './storage-files';
import { runFileWrite } from './storage-full';
import { getStorageUri } from './storage-uri';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.8, base64: true },
  png: { format: SaveFormat.PNG, base64: true },
};

/** The first render yields the upright size. `resize` keeps the aspect ratio only if it receives one edge. */
async function renderImage(sourceUri: string, maxEdgePixels: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePixels) return original;
    original.release();
    return await context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels }).renderAsync();
  } catch (cause) {
    throw new FailureError({ code: 'invalidValue' }, { cause });
  } finally {
    context.release();
  }
}

async function encodeImage(request: ImageEncodingRequest): Promise<ImageSize> {
  const image = await renderImage(getStorageUri(request.sourcePath), request.maxEdgePixels);
  try {
    const result = await runFileWrite(() => image.saveAsync(SAVE_OPTIONS[request.format]));
    await saveGeneratedFile(result, request.destinationPath);
    return { width: result.width, height: result.height };
  } finally {
    image.release();
  }
}

export function createDeviceImageProcessor(): ImageProcessor {
  // A decoded 48-megapixel photo takes about 190 MB, so only one is in memory at a time.
  const mutex = new Mutex();
  return { encodeImage: (request) => mutex.runExclusive(() => encodeImage(request)) };
}
