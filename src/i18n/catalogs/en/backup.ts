export const backup = {
  title: 'Backup and restore',
  settingsTitle: 'Your data',
  lastBackup: 'Last backup',
  lastBackupAt: 'Last backup: {{time}}',
  noBackup: 'No backup yet',
  explanation: 'A backup is one file with all your trees, animals and photos.',
  kinds: {
    manual: 'Backup',
    beforeRestore: 'Before restore',
    rawFiles: 'Unreadable records',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Trees',
    animals: 'Animals',
    photos: 'Photos',
    breeding_plans: 'Breeding plans',
    litters: 'Litters',
  },
  missingPhotos_one:
    '{{count, number}} photo was missing from the phone, so this backup does not have it. All records are complete.',
  missingPhotos_other:
    '{{count, number}} photos were missing from the phone, so this backup does not have them. All records are complete.',
  keepAppOpen: 'Keep the app open until this has finished.',
  create: {
    action: 'Create backup',
    progress: 'Creating your backup',
    doneTitle: 'Your backup is ready',
    doneMessage:
      'Now save a copy somewhere else, such as a cloud drive or a computer. A backup on this phone is lost with the phone.',
    failureTitle: 'No backup was made',
  },
  share: 'Save or send a copy',
  local: {
    title: 'Backups on this phone',
    footnote: 'These are lost with the phone or if you uninstall the app. Keep a copy somewhere else too.',
    rawFiles:
      'These files could not be read when a restore replaced them. The app cannot restore them, but a specialist may be able to rescue records from them.',
  },
  deletion: {
    action: 'Delete backup',
    title: 'Delete this backup?',
    message: 'Your records and any copies saved elsewhere are kept.',
  },
  verify: {
    action: 'Check backup',
    progress: 'Checking the backup',
    progressMessage: 'Every record and photo is being read. Nothing is changed.',
    intactTitle: 'This backup is intact',
    intactMessage: 'Every record and photo in it is exactly as it was saved.',
  },
  restore: {
    title: 'Restore',
    fromFile: 'Restore from file',
    fromBackup: 'Restore from a backup',
    action: 'Restore this backup',
    chooseTitle: 'Bring back your records',
    chooseMessage: 'Choose a backup from this app. You will see what is in it before anything is replaced.',
    chooseFile: 'Choose backup file',
    chooseAgain: 'Choose again',
    reviewTitle: 'Ready to restore',
    reviewMessage: 'The backup from {{time}} passed every check.',
    now: 'Now',
    after: 'After',
    currentData: {
      readable:
        'This replaces all records and photos in the app. They are first saved on this phone as a “Before restore” backup, so you can go back.',
      unreadable:
        'This replaces the records that could not be opened. A copy of them is first saved with the backups on this phone.',
    },
    replace: 'Replace my records',
    progress: 'Restoring your records',
    doneTitle: 'Backup restored',
    failureTitle: 'Nothing was restored',
    comparison: '{{label}}: {{currentCount, number}} now, {{restoredCount, number}} after the restore',
  },
  cloud: {
    title: 'Cloud backup',
    switch: {
      allFiles: 'Include in iCloud Backup',
      databaseOnly: 'Include in Google backup',
      unavailable: 'Include in cloud backup',
    },
    coverage: {
      allFiles:
        'Covers your records, photos and the backups on this phone, as long as iCloud Backup is on and has enough space.',
      databaseOnly:
        'Covers your records but not your photos, as long as the phone’s backup is on. Android stops once they total more than 25 MB. To keep your photos safe, create a backup.',
      unavailable: 'This version of the app cannot change the phone’s cloud backup.',
    },
    withoutPhotos: 'Records only, without photos',
  },
  reminder: {
    firstTitle: 'Keep your records safe',
    firstMessage: 'They exist only on this phone and will not follow you to a new one.',
    outdatedTitle: 'Time for a new backup',
    outdatedMessage: 'Your records have changed since your last backup on {{date, date}}.',
    dismiss: 'Remind me later',
  },
  failureTitles: {
    backupDamaged: 'Backup damaged',
    notABackup: 'Not a backup',
    backupTooNew: 'Made by a newer version',
    backupTooLarge: 'Backup too large',
    notEnoughSpace: 'Not enough space',
  },
};

export const backupFailures = {
  backupDamaged: 'This file is incomplete or has been altered. Try another copy. Your records have not been changed.',
  notABackup:
    'Choose a zip file made by this app. Its name usually starts with “pedigree-backup”. Your records have not been changed.',
  backupTooNew: 'Update the app to restore this backup. Your records have not been changed.',
  backupTooLarge:
    'A backup can hold 500 MB of records and 250,000 files of up to 50 MB each. Your records have not been changed.',
  notEnoughSpace:
    'Free at least {{missingMegabyteCount, number}} MB on this phone and try again. Your records have not been changed.',
  recordsUnreadable:
    'Some of your records could not be read. Close and reopen the app, then try again. Keep your earlier backups.',
};
