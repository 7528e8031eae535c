import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Back-up en herstel',
  settingsTitle: 'Je gegevens',
  lastBackup: 'Laatste back-up',
  lastBackupAt: 'Laatste back-up: {{time}}',
  noBackup: 'Nog geen back-up',
  explanation: 'Een back-up is één bestand met al je stambomen, dieren en foto’s.',
  kinds: {
    manual: 'Back-up',
    beforeRestore: 'Vóór herstel',
    rawFiles: 'Onleesbare gegevens',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Stambomen',
    animals: 'Dieren',
    photos: 'Foto’s',
    breeding_plans: 'Fokplannen',
    litters: 'Nesten',
  },
  missingPhotos_one:
    '{{count, number}} foto ontbrak op de telefoon en zit dus niet in deze back-up. Alle gegevens zijn compleet.',
  missingPhotos_other:
    '{{count, number}} foto’s ontbraken op de telefoon en zitten dus niet in deze back-up. Alle gegevens zijn compleet.',
  keepAppOpen: 'Houd de app open tot dit klaar is.',
  create: {
    action: 'Back-up maken',
    progress: 'Back-up wordt gemaakt',
    doneTitle: 'Je back-up is klaar',
    doneMessage:
      'Bewaar nu ergens anders een kopie, bijvoorbeeld in de cloud of op een computer. Een back-up op deze telefoon gaat met de telefoon verloren.',
    failureTitle: 'Geen back-up gemaakt',
  },
  share: 'Kopie bewaren of sturen',
  local: {
    title: 'Back-ups op deze telefoon',
    footnote: 'Ze gaan verloren met de telefoon of als je de app verwijdert. Bewaar ook ergens anders een kopie.',
    rawFiles:
      'Deze bestanden waren onleesbaar toen een herstel ze verving. De app kan ze niet herstellen, maar een specialist kan er misschien gegevens uit redden.',
  },
  deletion: {
    action: 'Back-up verwijderen',
    title: 'Deze back-up verwijderen?',
    message: 'Je gegevens en elders bewaarde kopieën blijven behouden.',
  },
  verify: {
    action: 'Back-up controleren',
    progress: 'Back-up wordt gecontroleerd',
    progressMessage: 'Alle gegevens en foto’s worden gelezen. Er verandert niets.',
    intactTitle: 'Deze back-up is intact',
    intactMessage: 'Alle gegevens en foto’s zijn precies zoals ze zijn opgeslagen.',
  },
  restore: {
    title: 'Herstellen',
    fromFile: 'Herstellen uit bestand',
    fromBackup: 'Back-up herstellen',
    action: 'Deze back-up herstellen',
    chooseTitle: 'Haal je gegevens terug',
    chooseMessage: 'Kies een back-up van deze app. Je ziet de inhoud voordat er iets wordt vervangen.',
    chooseFile: 'Back-upbestand kiezen',
    chooseAgain: 'Opnieuw kiezen',
    reviewTitle: 'Klaar om te herstellen',
    reviewMessage: 'De back-up van {{time}} heeft alle controles doorstaan.',
    now: 'Nu',
    after: 'Daarna',
    currentData: {
      readable:
        'Dit vervangt alle gegevens en foto’s in de app. Ze worden eerst op deze telefoon bewaard als back-up ‘Vóór herstel’, zodat je terug kunt.',
      unreadable:
        'Dit vervangt de gegevens die niet geopend konden worden. Eerst wordt er een kopie van bewaard bij de back-ups op deze telefoon.',
    },
    replace: 'Mijn gegevens vervangen',
    progress: 'Je gegevens worden hersteld',
    doneTitle: 'Back-up hersteld',
    failureTitle: 'Er is niets hersteld',
    comparison: '{{label}}: nu {{currentCount, number}}, na herstel {{restoredCount, number}}',
  },
  cloud: {
    title: 'Cloudback-up',
    switch: {
      allFiles: 'Opnemen in iCloud-reservekopie',
      databaseOnly: 'Opnemen in Google-back-up',
      unavailable: 'Opnemen in cloudback-up',
    },
    coverage: {
      allFiles:
        'Omvat je gegevens, foto’s en de back-ups op deze telefoon, zolang iCloud-reservekopie aanstaat en genoeg ruimte heeft.',
      databaseOnly:
        'Omvat je gegevens maar niet je foto’s, zolang de back-up van de telefoon aanstaat. Boven 25 MB slaat Android ze over. Maak een back-up om je foto’s veilig te stellen.',
      unavailable: 'Deze versie van de app kan de cloudback-up van de telefoon niet wijzigen.',
    },
    withoutPhotos: 'Alleen gegevens, zonder foto’s',
  },
  reminder: {
    firstTitle: 'Stel je gegevens veilig',
    firstMessage: 'Ze staan alleen op deze telefoon en gaan niet mee naar een nieuwe.',
    outdatedTitle: 'Tijd voor een nieuwe back-up',
    outdatedMessage: 'Je gegevens zijn gewijzigd sinds je laatste back-up op {{date, date}}.',
    dismiss: 'Herinner me later',
  },
  failureTitles: {
    backupDamaged: 'Back-up beschadigd',
    notABackup: 'Geen back-up',
    backupTooNew: 'Van een nieuwere versie',
    backupTooLarge: 'Back-up te groot',
    notEnoughSpace: 'Niet genoeg ruimte',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged: 'Dit bestand is onvolledig of gewijzigd. Probeer een andere kopie. Je gegevens zijn niet gewijzigd.',
  notABackup:
    'Kies een zipbestand van deze app. De naam begint meestal met ‘pedigree-backup’. Je gegevens zijn niet gewijzigd.',
  backupTooNew: 'Werk de app bij om deze back-up te herstellen. Je gegevens zijn niet gewijzigd.',
  backupTooLarge:
    'Een back-up kan 500 MB aan gegevens en 250.000 bestanden van elk maximaal 50 MB bevatten. Je gegevens zijn niet gewijzigd.',
  notEnoughSpace:
    'Maak minstens {{missingMegabyteCount, number}} MB vrij op deze telefoon en probeer het opnieuw. Je gegevens zijn niet gewijzigd.',
  recordsUnreadable:
    'Sommige gegevens konden niet worden gelezen. Sluit de app, open hem weer en probeer het opnieuw. Bewaar je eerdere back-ups.',
};
