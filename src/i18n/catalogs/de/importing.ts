import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importieren',
  action: 'Tabelle importieren',
  actionHint: 'Aus Excel, CSV oder einem anderen Zuchtprogramm',
  checkTag: 'Prüfen',
  defaultName: 'Ohne Namen',
  animalInRow: '{{name}} (Zeile {{rowNumber}})',
  notePrefix: 'Nicht importiert – {{field}}:',
  skippedRow: 'Zeile {{rowNumber}} ist kein Tier: {{text}}',
  rowCount_one: '{{count, number}} Zeile',
  rowCount_other: '{{count, number}} Zeilen',
  showAll: 'Alle anzeigen',
  pick: {
    title: 'Daten übernehmen',
    message: 'Eine Zeile pro Tier genügt. Du siehst das Ergebnis, bevor etwas gespeichert wird.',
    spreadsheet: {
      title: 'Deine eigene Tabelle',
      description: 'xlsx, CSV oder TSV, Spalten in beliebiger Reihenfolge',
    },
    program: {
      title: 'Export eines anderen Programms',
      description: 'Etwa Kintraks, ZooEasy, Everbreed oder BreedMate',
    },
    breeder: {
      title: 'Ahnendatei vom Züchter',
      description: 'Vorhandene Ahnen werden erkannt',
    },
    limits:
      'CSV: bis {{csvRowCount, number}} Zeilen und {{csvMegabytes, number}} MB.\nxlsx: bis {{xlsxRowCount, number}} Zeilen und {{xlsxMegabytes, number}} MB.',
    choose: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    failureTitle: 'Diese Datei lässt sich nicht importieren',
  },
  progress: {
    reading: 'Datei wird gelesen',
    checking: 'Daten werden geprüft',
    importing: 'Deine Tiere werden importiert',
    message: 'Wenn du abbrichst, wird nichts geändert.',
  },
  mapping: {
    title: 'Spalten prüfen',
    sheet: 'Blatt',
    destination: 'Importieren in',
    newTree: 'Neuer Stammbaum',
    hasHeaderRow: 'Die erste Zeile enthält Spaltennamen',
    columns: 'Spalten',
    columnsHint: 'Tippe auf eine Spalte, um ihre Zuordnung zu ändern. Jede Spalte kann ein eigenes Feld werden.',
    keepAll: 'Alle übernehmen',
    columnTitle: '„{{header}}“ importieren als',
    preview: 'Vorschau',
    openQuestions_one: 'Beantworte noch {{count, number}} Frage',
    openQuestions_other: 'Beantworte noch {{count, number}} Fragen',
  },
  question: {
    sheet: 'Welches Blatt enthält die Tiere?',
    species: 'Zu welcher Tierart gehören diese Tiere?',
    speciesHint: 'Für die Zeilen ohne Tierart.',
    dateOrder: 'Steht in {{example}} der Tag oder der Monat vorn?',
    dayMonthYear: 'Tag zuerst',
    monthDayYear: 'Monat zuerst',
    sexCode: 'Für welches Geschlecht steht „{{code}}“?',
    examples: 'Zum Beispiel: {{example}}',
    weightUnit: 'Welche Einheit hat {{example}} unter „{{header}}“?',
    decimalSeparator: 'Welche Zahl ist {{example}}?',
    aboutNumber: 'Etwa {{value, number}}',
  },
  target: {
    omitted: 'Weglassen',
    custom: 'Eigenes Feld',
    id: 'ID',
    sireId: 'ID des Vaters',
    damId: 'ID der Mutter',
    sireRegistrationNo: 'Zuchtbuch-Nr. des Vaters',
    damRegistrationNo: 'Zuchtbuch-Nr. der Mutter',
    weight: 'Gewicht',
    status: 'Status',
    tags: 'Tags',
  },
  preview: {
    new: 'Neu',
    matched: 'Vorhanden',
    toCheck: 'Zu prüfen',
    newAnimals: 'Neue Tiere',
    createdParents_one: '{{count, number}} Elterntier hat keine eigene Zeile und wird als „Nicht meins“ angelegt.',
    createdParents_other:
      '{{count, number}} Elterntiere haben keine eigene Zeile und werden als „Nicht meins“ angelegt.',
    warnings: 'Hinweise',
    warningsHint:
      'Diese Tiere werden mit dem Tag „{{tagName}}“ importiert. Nicht verwendbare Werte kommen in ihre Notizen.',
    details: 'Weitere Änderungen',
    newSpecies: 'Neue Tierarten',
    newFields: 'Neue eigene Felder',
    omittedColumns: 'Weggelassene Spalten',
    skippedRows: 'Weggelassene Zeilen',
    limitTitle: 'Dieser Import erfordert Premium',
    limit: {
      animals: 'Die Gratisversion erlaubt {{limit, number}} Tiere. Ohne Premium wird nichts gespeichert.',
      trees:
        'Die Gratisversion erlaubt {{limit, number}} Stammbaum. Du kannst auch zurückgehen und in den vorhandenen importieren.',
    },
    import_one: '{{count, number}} Tier importieren',
    import_other: '{{count, number}} Tiere importieren',
    fillOnly: 'Leere Felder ergänzen',
  },
  matches: {
    title: 'Schon in diesem Stammbaum',
    hint: 'Nur leere Felder werden ergänzt. Deine Werte bleiben, wie sie sind.',
    reason: {
      importKey: 'Gleicher Eintrag',
      registrationNo: 'Gleiche Zuchtbuch-Nr.',
      name: 'Gleicher Name',
    },
    filled: 'Ergänzt: {{fields}}',
    difference: '{{field}}: „{{storedValue}}“ bleibt, in der Datei steht „{{fileValue}}“',
    separate: 'Nicht dasselbe Tier',
    inFile: 'In der Datei',
  },
  warning: {
    ownParent: 'Ist als eigenes Elternteil eingetragen. Das Feld {{field}} bleibt leer.',
    cycle: 'Würde über {{others}} von sich selbst abstammen. Das Feld {{field}} bleibt leer.',
    sameParents: 'Hat {{others}} als Vater und als Mutter. Das Feld {{field}} bleibt leer.',
    speciesMismatch: 'Gehört zu einer anderen Tierart als das Elternteil {{others}}. Das Feld {{field}} bleibt leer.',
    ambiguousParent: '„{{value}}“ passt auf mehrere Tiere: {{others}}. Das Feld {{field}} bleibt leer.',
    storedConflict:
      'Das gespeicherte Geschlecht oder Geburtsdatum schließt {{others}} als Elternteil aus. Das Feld {{field}} bleibt leer.',
    femaleSire: 'Ist weiblich, aber auch Vater von {{others}}. Das Geschlecht bleibt unbekannt.',
    maleDam: 'Ist männlich, aber auch Mutter von {{others}}. Das Geschlecht bleibt unbekannt.',
    parentNotOlder: 'Ist nicht älter als der Nachwuchs {{others}}. Das Geburtsdatum ({{value}}) bleibt leer.',
    offspringNotYounger: 'Stammt von {{others}} ab, ist aber nicht jünger. Das Geburtsdatum ({{value}}) bleibt leer.',
    pairingConflict: '„{{value}}“ widerspricht einem Zuchtplan oder Wurf. Das Feld {{field}} bleibt leer.',
    futureDate: 'Das Datum unter „{{field}}“ ({{value}}) liegt in der Zukunft und bleibt leer.',
    deathBeforeBirth: 'Ist vor der Geburt gestorben. Das Datum unter „{{field}}“ ({{value}}) bleibt leer.',
    unreadableValue: '„{{value}}“ ist unter „{{field}}“ nicht lesbar.',
    valueTooLong: 'Der Text unter „{{field}}“ ist zu lang für dieses Feld.',
    duplicateRow: 'Ist vielleicht eine Dublette von {{others}}. Beide werden importiert.',
    ambiguousMatch: 'Ist vielleicht schon im Stammbaum, aber nicht eindeutig. Wird als neues Tier angelegt.',
    missingName: 'Hat weder Name noch ID oder Zuchtbuch-Nr.',
    roundedNumber:
      'Die Nummer unter „{{field}}“ hat beim Speichern als CSV Ziffern verloren ({{value}}). Importiere besser die ursprüngliche xlsx-Datei.',
  },
  result: {
    title: 'Import fertig',
    added_one: '{{count, number}} Tier wurde zu {{treeName}} hinzugefügt.',
    added_other: '{{count, number}} Tiere wurden zu {{treeName}} hinzugefügt.',
    noneAdded: 'Alle Tiere waren schon in {{treeName}}.',
    checkHint:
      'Filtere die Liste nach dem Tag „{{tagName}}“, um die Tiere mit Hinweis zu finden. Nicht verwendbare Werte stehen in ihren Notizen.',
    showAnimals: 'Tiere anzeigen',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Diese Datei ist weder UTF-8-Text noch eine xlsx-Arbeitsmappe. Speichere sie in deinem Tabellenprogramm als „CSV UTF-8“ oder xlsx.',
  importUnreadableWorkbook:
    'Diese Datei ist beschädigt oder keine Tabelle. Speichere sie erneut als xlsx oder „CSV UTF-8“.',
  importNoRows:
    'Diese Datei enthält keine Tiere. Sie braucht eine Zeile mit Spaltennamen und dann eine Zeile pro Tier.',
  importNoNameColumn: 'Wähle die Spalte mit dem Namen oder der ID der Tiere.',
  importFileTooLarge:
    'Diese Datei ist größer als {{maxMegabytes, number}} MB. Entferne Bilder oder teile sie in kleinere Dateien auf.',
  importWorkbookTooLarge:
    'Diese Arbeitsmappe ist entpackt größer als {{maxMegabytes, number}} MB. Speichere das Blatt mit deinen Tieren als „CSV UTF-8“.',
  importTooManyRows: 'Diese Datei hat mehr als {{maxRowCount, number}} Zeilen. Teile sie in kleinere Dateien auf.',
  importTooManyWorkbookRows:
    'Ein Blatt dieser Arbeitsmappe hat mehr als {{maxRowCount, number}} Zeilen. Speichere es als „CSV UTF-8“, dann sind mehr möglich.',
  importTooManyColumns: 'Diese Datei hat mehr als {{maxColumnCount, number}} Spalten. Sie braucht eine Zeile pro Tier.',
  importTooManyNames:
    'Das ergäbe mehr als {{maxNameCount, number}} Tierarten oder Tags. Prüfe, welche Spalten als Tierart und Tags importiert werden.',
  importUnclosedQuote:
    'Ein Anführungszeichen in Zeile {{rowNumber}} ist nicht richtig geschlossen. Korrigiere die Zeile oder speichere die Datei als xlsx.',
  importNotesTooLong:
    'Zeile {{rowNumber}} enthält mehr Text, als in die Notizen eines Tiers passt. Kürze ihn und versuche es erneut.',
};
