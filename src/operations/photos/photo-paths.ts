import type { StoragePath } from '../../services/file-store';

/** Holds encoded images until their rows are saved. It has the layout of a data directory. */
export const PHOTO_STAGING_DIRECTORY: StoragePath = 'cache/staged-photos';

/** Returns the path of the full-size copy of a photo or logo. */
export function getPhotoPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${dataDirectory}/photos/${fileName}`;
}

export function getThumbnailPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${dataDirectory}/thumbnails/${fileName}`;
}
