import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Datei wird erstellt …',
  share: 'Datei teilen',
  spreadsheet: {
    action: 'Tabelle exportieren',
    filtered: 'Aktueller Filter',
    fileType: 'Dateityp',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Für Excel, Numbers und Google Tabellen',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Für andere Zuchtprogramme',
    },
    contents:
      'Enthält Eltern, Tags, eigene Felder, Preise, Käufernotizen und private Notizen. Fotos, Zuchtpläne und Würfe sind nur im Backup.',
  },
  pedigreeFile: {
    action: 'Ahnendatei an Käufer senden',
    title: 'Ahnendatei',
    ancestorCount_one: 'Mit {{count, number}} Ahnen',
    ancestorCount_other: 'Mit {{count, number}} Ahnen',
    complete: {
      title: 'Alle erfassten Generationen',
      hint: 'Ahnen, die der Käufer schon hat, werden erkannt. So stimmen die Inzuchtwerte.',
    },
    private: {
      title: 'Nichts Privates',
      hint: 'Nur was auf der Ahnentafel steht. Keine Preise, Tags oder Notizen.',
    },
    direct: {
      title: 'Kein Konto nötig',
      hint: 'Der Käufer speichert die Datei und importiert sie in dieser App wie jede Tabelle.',
    },
  },
  buyer: {
    title: 'Für den Käufer',
    certificateHint: 'Ein PDF zum Drucken und Unterschreiben',
    fileHint: 'Alle Ahnen, bereit zum Importieren',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Eine Excel-Datei fasst höchstens {{maxRowCount, number}} Tiere. Wähle CSV oder filtere zuerst die Liste.',
};
