export type BackupFailure =
  | { readonly code: 'backupDamaged' | 'notABackup' | 'backupTooNew' | 'backupTooLarge' | 'recordsUnreadable' }
  | { readonly code: 'notEnoughSpace'; readonly missingMegabyteCount: number };
