import { FailureError } from '../../../src/domain/failures/failure';
import type { FileStore } from '../../../src/services/file-store';
import type { ImageProcessor } from '../../../src/services/image-processor';

export function createBrowserImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    encodeImage: async ({ sourcePath, destinationPath, maxEdgePixels, format }) => {
      const sourceBlob = new Blob([new Uint8Array(await fileStore.readBytes(sourcePath))]);
      const bitmap = await createImageBitmap(sourceBlob).catch((cause: unknown) => {
        throw new FailureError({ code: 'invalidValue' }, { cause });
      });
      const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const resizeOptions = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } as const;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(await createImageBitmap(bitmap, resizeOptions), 0, 0, width, height);
      const encodedBlob = await canvas.convertToBlob({ type: `image/${format}` });
      await fileStore.writeBytes(destinationPath, new Uint8Array(await encodedBlob.arrayBuffer()));
      return { width, height };
    },
  };
}
