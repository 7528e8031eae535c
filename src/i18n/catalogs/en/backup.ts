export const backup = {};

export const backupFailures = {};
