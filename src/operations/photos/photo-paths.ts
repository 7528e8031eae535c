import type { StoragePath } from '../../services/file-store';

/** Holds encoded images until their rows are saved. It has the layout of a data directory. */
export const PHOTO_STAGING_DIRECTORY: StoragePath = 'cache/staged-photos';

export function getPhotoDirectory(dataDirectory: StoragePath): StoragePath {
  return `${dataDirectory}/photos`;
}

export function getThumbnailDirectory(dataDirectory: StoragePath): StoragePath {
  return `${dataDirectory}/thumbnails`;
}

/** Returns the path of the full-size copy of a photo or logo. */
export function getPhotoPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${getPhotoDirectory(dataDirectory)}/${fileName}`;
}

export function getThumbnailPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${getThumbnailDirectory(dataDirectory)}/${fileName}`;
}
