import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importa',
  action: 'Importa un foglio di calcolo',
  actionHint: 'Da Excel, CSV o un altro programma di allevamento',
  checkTag: 'Da verificare',
  defaultName: 'Senza nome',
  animalInRow: '{{name}} (riga {{rowNumber}})',
  notePrefix: 'Non importato – {{field}}:',
  skippedRow: 'La riga {{rowNumber}} non è un animale: {{text}}',
  rowCount_one: '{{count, number}} riga',
  rowCount_other: '{{count, number}} righe',
  showAll: 'Mostra tutto',
  pick: {
    title: 'Porta i tuoi dati',
    message: 'Basta una riga per animale. Vedi il risultato prima di salvare.',
    spreadsheet: {
      title: 'Il tuo foglio di calcolo',
      description: 'xlsx, CSV o TSV, con le colonne in qualsiasi ordine',
    },
    program: {
      title: 'L’esportazione di un altro programma',
      description: 'Come Kintraks, ZooEasy, Everbreed o BreedMate',
    },
    breeder: {
      title: 'Il file del pedigree di un allevatore',
      description: 'Gli antenati già presenti vengono riconosciuti',
    },
    limits:
      'CSV: fino a {{csvRowCount, number}} righe e {{csvMegabytes, number}} MB.\nxlsx: fino a {{xlsxRowCount, number}} righe e {{xlsxMegabytes, number}} MB.',
    choose: 'Scegli un file',
    chooseAnother: 'Scegli un altro file',
    failureTitle: 'Impossibile importare questo file',
  },
  progress: {
    reading: 'Lettura del file',
    checking: 'Verifica dei dati',
    importing: 'Importazione degli animali',
    message: 'Se annulli, non cambia nulla.',
  },
  mapping: {
    title: 'Verifica le colonne',
    sheet: 'Foglio',
    destination: 'Importa in',
    newTree: 'Un nuovo albero',
    hasHeaderRow: 'La prima riga contiene i nomi delle colonne',
    columns: 'Colonne',
    columnsHint: 'Tocca una colonna per cambiarne l’uso. Ognuna può diventare un campo personalizzato.',
    keepAll: 'Tieni tutte',
    columnTitle: 'Importa «{{header}}» come',
    preview: 'Anteprima',
    openQuestions_one: 'Rispondi a {{count, number}} domanda per continuare',
    openQuestions_other: 'Rispondi a {{count, number}} domande per continuare',
  },
  question: {
    sheet: 'Quale foglio contiene gli animali?',
    species: 'Di che specie sono questi animali?',
    speciesHint: 'Per le righe senza specie.',
    dateOrder: 'In {{example}} viene prima il giorno o il mese?',
    dayMonthYear: 'Prima il giorno',
    monthDayYear: 'Prima il mese',
    sexCode: 'Quale sesso indica «{{code}}»?',
    examples: 'Ad esempio: {{example}}',
    weightUnit: 'Qual è l’unità di {{example}} in «{{header}}»?',
    decimalSeparator: 'Che numero è {{example}}?',
    aboutNumber: 'Circa {{value, number}}',
  },
  target: {
    omitted: 'Esclusa',
    custom: 'Campo personalizzato',
    id: 'ID',
    sireId: 'ID del padre',
    damId: 'ID della madre',
    sireRegistrationNo: 'N. di registro del padre',
    damRegistrationNo: 'N. di registro della madre',
    weight: 'Peso',
    status: 'Stato',
    tags: 'Etichette',
  },
  preview: {
    new: 'Nuovi',
    matched: 'Già presenti',
    toCheck: 'Da verificare',
    newAnimals: 'Nuovi animali',
    createdParents_one: '{{count, number}} genitore non ha una riga e viene aggiunto come «Non mio».',
    createdParents_other: '{{count, number}} genitori non hanno una riga e vengono aggiunti come «Non mio».',
    warnings: 'Avvisi',
    warningsHint:
      'Questi animali vengono importati con l’etichetta «{{tagName}}». I valori inutilizzabili finiscono nelle loro note.',
    details: 'Altre modifiche',
    newSpecies: 'Nuove specie',
    newFields: 'Nuovi campi personalizzati',
    omittedColumns: 'Colonne escluse',
    skippedRows: 'Righe escluse',
    limitTitle: 'Questa importazione richiede Premium',
    limit: {
      animals: 'La versione gratuita consente {{limit, number}} animali. Senza Premium non viene salvato nulla.',
      trees:
        'La versione gratuita consente {{limit, number}} albero. Puoi anche tornare indietro e importare in quello che hai.',
    },
    import_one: 'Importa {{count, number}} animale',
    import_other: 'Importa {{count, number}} animali',
    fillOnly: 'Completa i campi vuoti',
  },
  matches: {
    title: 'Già in questo albero',
    hint: 'Si completano solo i campi vuoti. I tuoi valori restano invariati.',
    reason: {
      importKey: 'Stessa scheda',
      registrationNo: 'Stesso numero di registro',
      name: 'Stesso nome',
    },
    filled: 'Aggiunge: {{fields}}',
    difference: '{{field}}: resta «{{storedValue}}», il file indica «{{fileValue}}»',
    separate: 'Non è lo stesso animale',
    inFile: 'Nel file',
  },
  warning: {
    ownParent: 'Risulta essere il proprio genitore. Il campo {{field}} resta vuoto.',
    cycle: 'Sarebbe tra i propri antenati, tramite {{others}}. Il campo {{field}} resta vuoto.',
    sameParents: 'Ha {{others}} sia come padre sia come madre. Il campo {{field}} resta vuoto.',
    speciesMismatch: 'È di specie diversa dal genitore {{others}}. Il campo {{field}} resta vuoto.',
    ambiguousParent: '«{{value}}» corrisponde a più animali: {{others}}. Il campo {{field}} resta vuoto.',
    storedConflict:
      'Il sesso o la data di nascita salvati escludono {{others}} come genitore. Il campo {{field}} resta vuoto.',
    femaleSire: 'È femmina, ma anche padre di {{others}}. Il sesso resta ignoto.',
    maleDam: 'È maschio, ma anche madre di {{others}}. Il sesso resta ignoto.',
    parentNotOlder:
      'La sua nascita non precede quella della prole {{others}}. La data di nascita ({{value}}) resta vuota.',
    offspringNotYounger: 'Non è più giovane del genitore {{others}}. La data di nascita ({{value}}) resta vuota.',
    pairingConflict:
      '«{{value}}» contraddice un piano di accoppiamento o una cucciolata. Il campo {{field}} resta vuoto.',
    futureDate: 'La data in «{{field}}» ({{value}}) è nel futuro e resta vuota.',
    deathBeforeBirth: 'La morte precede la nascita. La data in «{{field}}» ({{value}}) resta vuota.',
    unreadableValue: '«{{value}}» non è leggibile in «{{field}}».',
    valueTooLong: 'Il testo in «{{field}}» è troppo lungo per quel campo.',
    duplicateRow: 'Potrebbe essere un duplicato di {{others}}. Vengono importati entrambi.',
    ambiguousMatch: 'Potrebbe essere già in questo albero, ma non è certo. Viene aggiunto come nuovo animale.',
    missingName: 'Non ha nome, ID né numero di registro.',
    roundedNumber:
      'Il numero in «{{field}}» ha perso delle cifre nel salvataggio come CSV ({{value}}). Importa invece il file xlsx originale.',
  },
  result: {
    title: 'Importazione completata',
    added_one: '{{count, number}} animale è stato aggiunto a {{treeName}}.',
    added_other: '{{count, number}} animali sono stati aggiunti a {{treeName}}.',
    noneAdded: 'Tutti gli animali erano già in {{treeName}}.',
    checkHint:
      'Filtra l’elenco per l’etichetta «{{tagName}}» per trovare gli animali con un avviso. Le loro note contengono i valori inutilizzabili.',
    showAnimals: 'Mostra gli animali',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Questo file non è testo UTF-8 né una cartella di lavoro xlsx. Nel foglio di calcolo salvalo come «CSV UTF-8» o xlsx.',
  importUnreadableWorkbook:
    'Questo file è danneggiato o non è un foglio di calcolo. Salvalo di nuovo come xlsx o «CSV UTF-8».',
  importNoRows: 'Questo file non contiene animali. Serve una riga con i nomi delle colonne, poi una riga per animale.',
  importNoNameColumn: 'Scegli la colonna con il nome o l’ID di ogni animale.',
  importFileTooLarge:
    'Questo file supera {{maxMegabytes, number}} MB. Rimuovi le immagini o dividilo in file più piccoli.',
  importWorkbookTooLarge:
    'Questa cartella di lavoro supera {{maxMegabytes, number}} MB una volta decompressa. Salva il foglio degli animali come «CSV UTF-8».',
  importTooManyRows: 'Questo file ha più di {{maxRowCount, number}} righe. Dividilo in file più piccoli.',
  importTooManyWorkbookRows:
    'Un foglio di questa cartella di lavoro ha più di {{maxRowCount, number}} righe. Salvalo come «CSV UTF-8», che ne accetta di più.',
  importTooManyColumns: 'Questo file ha più di {{maxColumnCount, number}} colonne. Serve una riga per animale.',
  importTooManyNames:
    'Verrebbero create più di {{maxNameCount, number}} specie o etichette. Verifica le colonne importate come Specie ed Etichette.',
  importUnclosedQuote:
    'Le virgolette nella riga {{rowNumber}} non sono chiuse correttamente. Correggi la riga o salva il file come xlsx.',
  importNotesTooLong:
    'La riga {{rowNumber}} ha più testo di quanto ne entri nelle note di un animale. Accorcialo e riprova.',
};
