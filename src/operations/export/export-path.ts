import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

/** Each export has its own directory, because a receiving app may read an earlier file after the share sheet closes. */
export function createExportPath({ cryptography }: Services, fileName: string): StoragePath {
  return `cache/exports/${cryptography.generateUuid()}/${fileName}`;
}
