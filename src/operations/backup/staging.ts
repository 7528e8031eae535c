import { BYTES_PER_MEGABYTE } from '../../domain/backup/backup';
import { FailureError } from '../../domain/failures/failure';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

const STAGING_PREFIX = 'staging-';

/** Covers zip headers and the manifest, and leaves the database room for its next writes. */
const RESERVED_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

/** Returns an unused path in `parentDirectory`, from which one atomic rename leads to the final name. */
export function createStagingPath({ cryptography }: Services, parentDirectory: StoragePath): StoragePath {
  return `${parentDirectory}/${STAGING_PREFIX}${cryptography.generateUuid()}`;
}

export function isStagingName(entryName: string): boolean {
  return entryName.startsWith(STAGING_PREFIX);
}

/** Never rejects: a failed deletion must not hide the operation's own outcome, and the next launch repeats it. */
export async function discardEntry(fileStore: FileStore, path: StoragePath): Promise<void> {
  await Promise.allSettled([fileStore.deleteEntry(path)]);
}

export async function assertSpaceAvailable(fileStore: FileStore, requiredByteCount: number): Promise<void> {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - (await fileStore.getAvailableByteCount());
  if (missingByteCount <= 0) return;
  const missingMegabyteCount = Math.ceil(missingByteCount / BYTES_PER_MEGABYTE);
  throw new FailureError({ code: 'notEnoughSpace', missingMegabyteCount });
}
