import { FailureError, hasFailureCode } from '../../domain/failures/failure';
import {
  MAX_LOGO_EDGE_PIXELS,
  MAX_PHOTO_EDGE_PIXELS,
  MAX_THUMBNAIL_EDGE_PIXELS,
  type StagedPhoto,
} from '../../domain/photos/photo';
import { type ProgressMonitor, reportProgress, UNMONITORED } from '../../domain/progress';
import type { StoragePath } from '../../services/file-store';
import type { ImageProcessor, ImageSize } from '../../services/image-processor';
import type { PickedPhoto } from '../../services/photo-picker';
import type { Services } from '../../services/services';
import { deleteStagedFiles } from './delete-photo-files';
import { getPhotoPath, getThumbnailPath, PHOTO_STAGING_DIRECTORY } from './photo-paths';

export interface StagingResult {
  /** The caller deletes their files with `deleteStagedFiles`, whether or not it saves them. */
  readonly stagedPhotos: readonly StagedPhoto[];
  /** The number of images that were skipped because they could not be decoded. */
  readonly unreadableCount: number;
}

interface ImageEncoder {
  readonly extension: string;
  readonly writeFiles: (
    imageProcessor: ImageProcessor,
    sourcePath: StoragePath,
    fileName: string,
  ) => Promise<ImageSize>;
}

const PHOTO_ENCODER: ImageEncoder = {
  extension: 'jpg',
  writeFiles: async ({ encodeImage }, sourcePath, fileName) => {
    const destinationPath = getPhotoPath(PHOTO_STAGING_DIRECTORY, fileName);
    const size = await encodeImage({
      sourcePath,
      destinationPath,
      maxEdgePixels: MAX_PHOTO_EDGE_PIXELS,
      format: 'jpeg',
    });
    await encodeImage({
      sourcePath: destinationPath,
      destinationPath: getThumbnailPath(PHOTO_STAGING_DIRECTORY, fileName),
      maxEdgePixels: MAX_THUMBNAIL_EDGE_PIXELS,
      format: 'jpeg',
    });
    return size;
  },
};

const LOGO_ENCODER: ImageEncoder = {
  extension: 'png',
  writeFiles: ({ encodeImage }, sourcePath, fileName) => {
    const destinationPath = getPhotoPath(PHOTO_STAGING_DIRECTORY, fileName);
    return encodeImage({ sourcePath, destinationPath, maxEdgePixels: MAX_LOGO_EDGE_PIXELS, format: 'png' });
  },
};

/** Returns null if the image cannot be decoded. */
async function stageImage(
  services: Services,
  encoder: ImageEncoder,
  { path, takenAt }: PickedPhoto,
): Promise<StagedPhoto | null> {
  const fileName = `${services.cryptography.generateUuid()}.${encoder.extension}`;
  try {
    return { ...(await encoder.writeFiles(services.imageProcessor, path, fileName)), fileName, takenAt };
  } catch (error) {
    await deleteStagedFiles(services, [{ fileName }]);
    if (hasFailureCode(error, 'invalidValue')) return null;
    throw error;
  }
}

/** Always deletes the files of `pickedPhotos`. A failure or a cancellation leaves no staged file. */
async function stageImages(
  services: Services,
  monitor: ProgressMonitor,
  encoder: ImageEncoder,
  pickedPhotos: readonly PickedPhoto[],
): Promise<StagingResult> {
  const stagedPhotos: StagedPhoto[] = [];
  try {
    for (const [index, pickedPhoto] of pickedPhotos.entries()) {
      const stagedPhoto = await stageImage(services, encoder, pickedPhoto);
      if (stagedPhoto) stagedPhotos.push(stagedPhoto);
      await reportProgress(monitor, (index + 1) / pickedPhotos.length);
    }
  } catch (error) {
    await deleteStagedFiles(services, stagedPhotos);
    throw error;
  } finally {
    for (const { path } of pickedPhotos) await services.fileStore.deleteEntry(path);
  }
  if (stagedPhotos.length === 0) throw new FailureError({ code: 'unreadablePhoto' });
  return { stagedPhotos, unreadableCount: pickedPhotos.length - stagedPhotos.length };
}

/** Encodes a downscaled JPEG and a thumbnail of each photo. */
export function stagePhotos(
  services: Services,
  monitor: ProgressMonitor,
  pickedPhotos: readonly PickedPhoto[],
): Promise<StagingResult> {
  return stageImages(services, monitor, PHOTO_ENCODER, pickedPhotos);
}

/** Encodes a small PNG, which keeps its transparency and has no thumbnail. */
export function stageLogo(services: Services, pickedPhotos: readonly PickedPhoto[]): Promise<StagingResult> {
  return stageImages(services, UNMONITORED, LOGO_ENCODER, pickedPhotos);
}
