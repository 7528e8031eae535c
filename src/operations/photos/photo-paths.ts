import type { StoragePath } from '../../services/file-store';

/** Returns the path of the full-size copy of a photo or logo. */
export function getPhotoPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${dataDirectory}/photos/${fileName}`;
}

export function getThumbnailPath(dataDirectory: StoragePath, fileName: string): StoragePath {
  return `${dataDirectory}/thumbnails/${fileName}`;
}
