import { getThumbnailPath } from '../operations/photos/photo-paths';
import { useServices } from './use-services';

export function useThumbnailUri(fileName: string | null): string | null {
  const { database, fileStore } = useServices();
  return fileName === null ? null : fileStore.getUri(getThumbnailPath(database.getDataDirectory(), fileName));
}
