import type { CloudBackup, CloudBackupCoverage } from '../../src/services/cloud-backup';

export class FakeCloudBackup implements CloudBackup {
  coverage: CloudBackupCoverage = 'allFiles';
  /** As on iOS, the documents directory is included until the app excludes it. */
  isIncluded = true;

  setIncluded = async (isIncluded: boolean): Promise<void> => {
    this.isIncluded = isIncluded;
  };
}
