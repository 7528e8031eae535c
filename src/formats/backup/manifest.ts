import { type } from 'arktype';

import { backupSummarySchema, BYTES_PER_MEGABYTE } from '../../domain/backup/backup';
import { FailureError } from '../../domain/failures/failure';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATABASE_ENTRY_NAME = 'pedigree.db';
/** No matching name can leave the directory that it is extracted to. */
export const IMAGE_ENTRY_NAME_PATTERN = /^(photos|thumbnails)\/\w[\w.-]{0,127}$/;

export const FORMAT_NAME = 'animal-pedigree-tracker-backup';
export const FORMAT_VERSION = 1;

// Each entry is hashed in memory, so these limits bound the memory that an archive can demand.
export const MAX_ENTRY_COUNT = 250_000;
const MAX_DATABASE_BYTE_COUNT = 500 * BYTES_PER_MEGABYTE;
const MAX_OTHER_ENTRY_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

/** The properties that every version of the manifest has. */
const headerSchema = type({ format: type.unit(FORMAT_NAME), version: 'number.integer >= 1' });

const manifestSchema = headerSchema.merge(backupSummarySchema.pick('createdAt', 'recordCounts')).merge({
  appVersion: 'string',
  databaseSha256: 'string',
  /** The SHA-256 digest of each image, by entry name. */
  fileSha256: { '[string]': 'string' },
});

export type Manifest = typeof manifestSchema.infer;

/** Returns null if `text` is not a valid manifest. Throws the `backupTooNew` failure for a later format version. */
export function parseManifest(text: string): Manifest | null {
  const value: unknown = type('string.json.parse')(text);
  if (headerSchema.allows(value) && value.version > FORMAT_VERSION) throw new FailureError({ code: 'backupTooNew' });
  return manifestSchema.allows(value) ? value : null;
}

export function assertEntrySizeAllowed({ name, byteCount }: { name: string; byteCount: number }): void {
  const maxByteCount = name === DATABASE_ENTRY_NAME ? MAX_DATABASE_BYTE_COUNT : MAX_OTHER_ENTRY_BYTE_COUNT;
  if (byteCount > maxByteCount) throw new FailureError({ code: 'backupTooLarge' });
}
