import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Backup e ripristino',
  settingsTitle: 'I tuoi dati',
  lastBackup: 'Ultimo backup',
  lastBackupAt: 'Ultimo backup: {{time}}',
  noBackup: 'Ancora nessun backup',
  explanation: 'Un backup è un unico file con tutti i tuoi alberi, animali e foto.',
  kinds: {
    manual: 'Backup',
    beforeRestore: 'Prima del ripristino',
    rawFiles: 'Dati illeggibili',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Alberi',
    animals: 'Animali',
    photos: 'Foto',
    breeding_plans: 'Piani',
    litters: 'Cucciolate',
  },
  missingPhotos_one:
    '{{count, number}} foto mancava dal telefono, quindi non è in questo backup. Tutte le schede sono complete.',
  missingPhotos_other:
    '{{count, number}} foto mancavano dal telefono, quindi non sono in questo backup. Tutte le schede sono complete.',
  keepAppOpen: 'Tieni l’app aperta fino al termine.',
  create: {
    action: 'Crea backup',
    progress: 'Creazione del backup',
    doneTitle: 'Il backup è pronto',
    doneMessage:
      'Ora salvane una copia altrove, ad esempio su un cloud o un computer. Un backup su questo telefono si perde insieme al telefono.',
    failureTitle: 'Backup non creato',
  },
  share: 'Salva o invia una copia',
  local: {
    title: 'Backup su questo telefono',
    footnote: 'Si perdono con il telefono o se disinstalli l’app. Conservane una copia anche altrove.',
    rawFiles:
      'Questi file erano illeggibili quando un ripristino li ha sostituiti. L’app non può ripristinarli, ma un esperto potrebbe recuperarne dei dati.',
  },
  deletion: {
    action: 'Elimina backup',
    title: 'Eliminare questo backup?',
    message: 'I tuoi dati e le copie salvate altrove restano.',
  },
  verify: {
    action: 'Verifica backup',
    progress: 'Verifica del backup',
    progressMessage: 'Lettura di tutti i dati e le foto. Nulla viene modificato.',
    intactTitle: 'Questo backup è integro',
    intactMessage: 'Tutti i dati e le foto sono esattamente come sono stati salvati.',
  },
  restore: {
    title: 'Ripristina',
    fromFile: 'Ripristina da file',
    fromBackup: 'Ripristina da un backup',
    action: 'Ripristina questo backup',
    chooseTitle: 'Recupera i tuoi dati',
    chooseMessage: 'Scegli un backup di questa app. Ne vedrai il contenuto prima di sostituire qualcosa.',
    chooseFile: 'Scegli il file di backup',
    chooseAgain: 'Scegli di nuovo',
    reviewTitle: 'Pronto per il ripristino',
    reviewMessage: 'Il backup in data {{time}} ha superato tutte le verifiche.',
    now: 'Ora',
    after: 'Dopo',
    currentData: {
      readable:
        'Tutti i dati e le foto dell’app saranno sostituiti. Prima vengono salvati su questo telefono nel backup «Prima del ripristino», così puoi tornare indietro.',
      unreadable:
        'I dati che non si aprivano saranno sostituiti. Prima ne viene salvata una copia tra i backup di questo telefono.',
    },
    replace: 'Sostituisci i miei dati',
    progress: 'Ripristino dei dati',
    doneTitle: 'Backup ripristinato',
    failureTitle: 'Nulla è stato ripristinato',
    comparison: '{{label}}: {{currentCount, number}} ora, {{restoredCount, number}} dopo il ripristino',
  },
  cloud: {
    title: 'Backup su cloud',
    switch: {
      allFiles: 'Includi nel backup iCloud',
      databaseOnly: 'Includi nel backup Google',
      unavailable: 'Includi nel backup su cloud',
    },
    coverage: {
      allFiles:
        'Comprende dati, foto e i backup su questo telefono, se il backup iCloud è attivo e ha spazio sufficiente.',
      databaseOnly:
        'Comprende i dati ma non le foto, se il backup del telefono è attivo. Oltre i 25 MB Android li salta. Per proteggere le foto, crea un backup.',
      unavailable: 'Questa versione dell’app non può modificare il backup su cloud del telefono.',
    },
    withoutPhotos: 'Solo i dati, senza foto',
  },
  reminder: {
    firstTitle: 'Proteggi i tuoi dati',
    firstMessage: 'Esistono solo su questo telefono e non passeranno a uno nuovo.',
    outdatedTitle: 'È ora di un nuovo backup',
    outdatedMessage: 'I tuoi dati sono cambiati dall’ultimo backup in data {{date, date}}.',
    dismiss: 'Ricordamelo più tardi',
  },
  failureTitles: {
    backupDamaged: 'Backup danneggiato',
    notABackup: 'Non è un backup',
    backupTooNew: 'Creato da una versione più recente',
    backupTooLarge: 'Backup troppo grande',
    notEnoughSpace: 'Spazio insufficiente',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged:
    'Questo file è incompleto o è stato alterato. Prova un’altra copia. I tuoi dati non sono stati modificati.',
  notABackup:
    'Scegli un file zip creato da questa app. Di solito il nome inizia con «pedigree-backup». I tuoi dati non sono stati modificati.',
  backupTooNew: 'Aggiorna l’app per ripristinare questo backup. I tuoi dati non sono stati modificati.',
  backupTooLarge:
    'Un backup può contenere 500 MB di dati e 250.000 file fino a 50 MB ciascuno. I tuoi dati non sono stati modificati.',
  notEnoughSpace:
    'Libera almeno {{missingMegabyteCount, number}} MB su questo telefono e riprova. I tuoi dati non sono stati modificati.',
  recordsUnreadable:
    'Impossibile leggere alcuni dati. Chiudi e riapri l’app, poi riprova. Conserva i backup precedenti.',
};
