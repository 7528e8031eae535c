import sharp from 'sharp';

import { FailureError } from '../../src/domain/failures/failure';
import type { FileStore } from '../../src/services/file-store';
import type { ImageProcessor } from '../../src/services/image-processor';

export function createSharpImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    encodeImage: async ({ sourcePath, destinationPath, maxEdgePixels, format }) => {
      const { data, info } = await sharp(Buffer.from(await fileStore.readBytes(sourcePath)))
        .autoOrient()
        .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format)
        .toBuffer({ resolveWithObject: true })
        .catch((cause: unknown) => {
          throw new FailureError({ code: 'invalidValue' }, { cause });
        });
      await fileStore.writeBytes(destinationPath, data);
      return { width: info.width, height: info.height };
    },
  };
}
