import type * as english from '../en/backup';

export const backup: typeof english.backup = {};

export const backupFailures: typeof english.backupFailures = {};
