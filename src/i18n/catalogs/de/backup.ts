import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Backup & Wiederherstellung',
  settingsTitle: 'Deine Daten',
  lastBackup: 'Letztes Backup',
  lastBackupAt: 'Letztes Backup: {{time}}',
  noBackup: 'Noch kein Backup',
  explanation: 'Ein Backup ist eine Datei mit all deinen Stammbäumen, Tieren und Fotos.',
  kinds: {
    manual: 'Backup',
    beforeRestore: 'Vor Wiederherstellung',
    rawFiles: 'Unlesbare Daten',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Stammbäume',
    animals: 'Tiere',
    photos: 'Fotos',
    breeding_plans: 'Zuchtpläne',
    litters: 'Würfe',
  },
  missingPhotos_one:
    '{{count, number}} Foto fehlte auf dem Handy und ist deshalb nicht in diesem Backup. Alle Einträge sind vollständig.',
  missingPhotos_other:
    '{{count, number}} Fotos fehlten auf dem Handy und sind deshalb nicht in diesem Backup. Alle Einträge sind vollständig.',
  keepAppOpen: 'Lass die App geöffnet, bis der Vorgang fertig ist.',
  create: {
    action: 'Backup erstellen',
    progress: 'Backup wird erstellt',
    doneTitle: 'Dein Backup ist fertig',
    doneMessage:
      'Speichere jetzt eine Kopie an einem anderen Ort, etwa in einer Cloud oder auf dem Computer. Ein Backup auf diesem Handy geht mit dem Handy verloren.',
    failureTitle: 'Kein Backup erstellt',
  },
  share: 'Kopie sichern oder senden',
  local: {
    title: 'Backups auf diesem Handy',
    footnote: 'Sie gehen mit dem Handy oder beim Löschen der App verloren. Bewahre auch anderswo eine Kopie auf.',
    rawFiles:
      'Diese Dateien waren nicht lesbar, als eine Wiederherstellung sie ersetzt hat. Die App kann sie nicht wiederherstellen, aber Fachleute können daraus vielleicht Einträge retten.',
  },
  deletion: {
    action: 'Backup löschen',
    title: 'Dieses Backup löschen?',
    message: 'Deine Einträge und anderswo gespeicherte Kopien bleiben erhalten.',
  },
  verify: {
    action: 'Backup prüfen',
    progress: 'Backup wird geprüft',
    progressMessage: 'Alle Einträge und Fotos werden gelesen. Es wird nichts geändert.',
    intactTitle: 'Dieses Backup ist intakt',
    intactMessage: 'Alle Einträge und Fotos darin sind genau so, wie sie gesichert wurden.',
  },
  restore: {
    title: 'Wiederherstellen',
    fromFile: 'Aus Datei wiederherstellen',
    fromBackup: 'Backup wiederherstellen',
    action: 'Backup wiederherstellen',
    chooseTitle: 'Hol deine Daten zurück',
    chooseMessage: 'Wähle ein Backup dieser App. Du siehst den Inhalt, bevor etwas ersetzt wird.',
    chooseFile: 'Backup-Datei wählen',
    chooseAgain: 'Erneut wählen',
    reviewTitle: 'Alles bereit',
    reviewMessage: 'Das Backup vom {{time}} hat alle Prüfungen bestanden.',
    now: 'Jetzt',
    after: 'Danach',
    currentData: {
      readable:
        'Das ersetzt alle Einträge und Fotos in der App. Sie werden zuvor als Backup „Vor Wiederherstellung“ auf diesem Handy gesichert, du kannst also zurück.',
      unreadable:
        'Das ersetzt die Daten, die sich nicht öffnen ließen. Eine Kopie davon wird zuvor bei den Backups auf diesem Handy gesichert.',
    },
    replace: 'Meine Daten ersetzen',
    progress: 'Deine Daten werden wiederhergestellt',
    doneTitle: 'Backup wiederhergestellt',
    failureTitle: 'Nichts wiederhergestellt',
    comparison: '{{label}}: jetzt {{currentCount, number}}, danach {{restoredCount, number}}',
  },
  cloud: {
    title: 'Cloud-Backup',
    switch: {
      allFiles: 'Ins iCloud-Backup aufnehmen',
      databaseOnly: 'Ins Google-Backup aufnehmen',
      unavailable: 'Ins Cloud-Backup aufnehmen',
    },
    coverage: {
      allFiles:
        'Umfasst deine Einträge, Fotos und die Backups auf diesem Handy, sofern das iCloud-Backup aktiv ist und genug Platz hat.',
      databaseOnly:
        'Umfasst deine Einträge, aber keine Fotos, sofern das Handy-Backup aktiv ist. Ab insgesamt 25 MB sichert Android nichts mehr. Erstelle ein Backup, um deine Fotos zu sichern.',
      unavailable: 'Diese Version der App kann das Cloud-Backup des Handys nicht ändern.',
    },
    withoutPhotos: 'Nur Einträge, ohne Fotos',
  },
  reminder: {
    firstTitle: 'Sichere deine Daten',
    firstMessage: 'Sie liegen nur auf diesem Handy und ziehen nicht auf ein neues mit um.',
    outdatedTitle: 'Zeit für ein neues Backup',
    outdatedMessage: 'Deine Daten haben sich seit dem letzten Backup am {{date, date}} geändert.',
    dismiss: 'Später erinnern',
  },
  failureTitles: {
    backupDamaged: 'Backup beschädigt',
    notABackup: 'Kein Backup',
    backupTooNew: 'Aus einer neueren Version',
    backupTooLarge: 'Backup zu groß',
    notEnoughSpace: 'Nicht genug Speicher',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged:
    'Diese Datei ist unvollständig oder wurde verändert. Versuche eine andere Kopie. Deine Daten wurden nicht geändert.',
  notABackup:
    'Wähle eine Zip-Datei dieser App. Ihr Name beginnt meist mit „pedigree-backup“. Deine Daten wurden nicht geändert.',
  backupTooNew: 'Aktualisiere die App, um dieses Backup wiederherzustellen. Deine Daten wurden nicht geändert.',
  backupTooLarge:
    'Ein Backup fasst 500 MB an Einträgen und 250.000 Dateien mit je bis zu 50 MB. Deine Daten wurden nicht geändert.',
  notEnoughSpace:
    'Gib mindestens {{missingMegabyteCount, number}} MB auf diesem Handy frei und versuche es erneut. Deine Daten wurden nicht geändert.',
  recordsUnreadable:
    'Einige deiner Daten ließen sich nicht lesen. Schließe die App, öffne sie neu und versuche es erneut. Behalte deine früheren Backups.',
};
