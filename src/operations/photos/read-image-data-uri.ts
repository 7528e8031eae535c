import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { getPhotoPath, getThumbnailPath } from './photo-paths';

async function readDataUri({ fileStore }: Services, path: StoragePath, mediaType: string): Promise<string | undefined> {
  if (!(await fileStore.hasEntry(path))) return undefined;
  return `data:${mediaType};base64,${await fileStore.readBase64(path)}`;
}

/** Returns undefined if `fileName` is null or its file is missing, as it is after an Android cloud restore. */
export async function readThumbnailDataUri(services: Services, fileName: string | null): Promise<string | undefined> {
  if (fileName === null) return undefined;
  return readDataUri(services, getThumbnailPath(services.database.getDataDirectory(), fileName), 'image/jpeg');
}

/** Returns undefined if `fileName` is null or its file is missing. */
export async function readLogoDataUri(services: Services, fileName: string | null): Promise<string | undefined> {
  if (fileName === null) return undefined;
  return readDataUri(services, getPhotoPath(services.database.getDataDirectory(), fileName), 'image/png');
}
