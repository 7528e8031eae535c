/** What the system's cloud backup holds while the app is included. It is `unavailable` without the native module. */
export type CloudBackupCoverage = 'allFiles' | 'databaseOnly' | 'unavailable';

export interface CloudBackup {
  readonly coverage: CloudBackupCoverage;
  /** Includes the documents directory in the system's cloud backup, or excludes it. */
  readonly setIncluded: (isIncluded: boolean) => Promise<void>;
}
