import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importeren',
  action: 'Spreadsheet importeren',
  actionHint: 'Uit Excel, CSV of een ander fokprogramma',
  checkTag: 'Controleren',
  defaultName: 'Naamloos',
  animalInRow: '{{name}} (rij {{rowNumber}})',
  notePrefix: 'Niet geïmporteerd – {{field}}:',
  skippedRow: 'Rij {{rowNumber}} is geen dier: {{text}}',
  rowCount_one: '{{count, number}} rij',
  rowCount_other: '{{count, number}} rijen',
  showAll: 'Alles tonen',
  pick: {
    title: 'Neem je gegevens mee',
    message: 'Eén rij per dier is genoeg. Je ziet het resultaat voordat er iets wordt opgeslagen.',
    spreadsheet: {
      title: 'Je eigen spreadsheet',
      description: 'xlsx, CSV of TSV, kolommen in elke volgorde',
    },
    program: {
      title: 'Export uit een ander programma',
      description: 'Zoals Kintraks, ZooEasy, Everbreed of BreedMate',
    },
    breeder: {
      title: 'Afstammingsbestand van een fokker',
      description: 'Voorouders die je al hebt, worden herkend',
    },
    limits:
      'CSV: tot {{csvRowCount, number}} rijen en {{csvMegabytes, number}} MB.\nxlsx: tot {{xlsxRowCount, number}} rijen en {{xlsxMegabytes, number}} MB.',
    choose: 'Bestand kiezen',
    chooseAnother: 'Ander bestand kiezen',
    failureTitle: 'Dit bestand kan niet worden geïmporteerd',
  },
  progress: {
    reading: 'Bestand lezen',
    checking: 'Gegevens controleren',
    importing: 'Je dieren importeren',
    message: 'Als je annuleert, verandert er niets.',
  },
  mapping: {
    title: 'Kolommen controleren',
    sheet: 'Werkblad',
    destination: 'Importeren in',
    newTree: 'Een nieuwe stamboom',
    hasHeaderRow: 'De eerste rij bevat kolomnamen',
    columns: 'Kolommen',
    columnsHint: 'Tik op een kolom om het gebruik te wijzigen. Elke kolom kan een eigen veld worden.',
    keepAll: 'Alles bewaren',
    columnTitle: '‘{{header}}’ importeren als',
    preview: 'Voorbeeld',
    openQuestions_one: 'Beantwoord nog {{count, number}} vraag',
    openQuestions_other: 'Beantwoord nog {{count, number}} vragen',
  },
  question: {
    sheet: 'Op welk werkblad staan de dieren?',
    species: 'Van welke diersoort zijn deze dieren?',
    speciesHint: 'Voor de rijen zonder diersoort.',
    dateOrder: 'Staat in {{example}} de dag of de maand voorop?',
    dayMonthYear: 'Dag eerst',
    monthDayYear: 'Maand eerst',
    sexCode: 'Voor welk geslacht staat ‘{{code}}’?',
    examples: 'Bijvoorbeeld: {{example}}',
    weightUnit: 'Wat is de eenheid van {{example}} onder ‘{{header}}’?',
    decimalSeparator: 'Welk getal is {{example}}?',
    aboutNumber: 'Ongeveer {{value, number}}',
  },
  target: {
    omitted: 'Weglaten',
    custom: 'Eigen veld',
    id: 'ID',
    sireId: 'ID van vader',
    damId: 'ID van moeder',
    sireRegistrationNo: 'Stamboeknr. van vader',
    damRegistrationNo: 'Stamboeknr. van moeder',
    weight: 'Gewicht',
    status: 'Status',
    tags: 'Labels',
  },
  preview: {
    new: 'Nieuw',
    matched: 'Al aanwezig',
    toCheck: 'Controleren',
    newAnimals: 'Nieuwe dieren',
    createdParents_one: '{{count, number}} ouder heeft geen eigen rij en wordt toegevoegd als ‘Niet van mij’.',
    createdParents_other: '{{count, number}} ouders hebben geen eigen rij en worden toegevoegd als ‘Niet van mij’.',
    warnings: 'Waarschuwingen',
    warningsHint: 'Deze dieren krijgen het label ‘{{tagName}}’. Onbruikbare waarden komen in hun notities.',
    details: 'Overige wijzigingen',
    newSpecies: 'Nieuwe diersoorten',
    newFields: 'Nieuwe eigen velden',
    omittedColumns: 'Weggelaten kolommen',
    skippedRows: 'Weggelaten rijen',
    limitTitle: 'Voor deze import is Premium nodig',
    limit: {
      animals: 'De gratis versie heeft plaats voor {{limit, number}} dieren. Zonder Premium wordt niets opgeslagen.',
      trees:
        'De gratis versie heeft plaats voor {{limit, number}} stamboom. Je kunt ook teruggaan en in je huidige importeren.',
    },
    import_one: '{{count, number}} dier importeren',
    import_other: '{{count, number}} dieren importeren',
    fillOnly: 'Lege velden aanvullen',
  },
  matches: {
    title: 'Al in deze stamboom',
    hint: 'Alleen lege velden worden aangevuld. Je eigen waarden blijven staan.',
    reason: {
      importKey: 'Zelfde dierkaart',
      registrationNo: 'Zelfde stamboeknummer',
      name: 'Zelfde naam',
    },
    filled: 'Vult aan: {{fields}}',
    difference: '{{field}}: ‘{{storedValue}}’ blijft, het bestand heeft ‘{{fileValue}}’',
    separate: 'Niet hetzelfde dier',
    inFile: 'In het bestand',
  },
  warning: {
    ownParent: 'Staat vermeld als eigen ouder. Het veld {{field}} blijft leeg.',
    cycle: 'Zou via {{others}} van zichzelf afstammen. Het veld {{field}} blijft leeg.',
    sameParents: 'Heeft {{others}} als vader én moeder. Het veld {{field}} blijft leeg.',
    speciesMismatch: 'Is van een andere diersoort dan ouder {{others}}. Het veld {{field}} blijft leeg.',
    ambiguousParent: '‘{{value}}’ past bij meerdere dieren: {{others}}. Het veld {{field}} blijft leeg.',
    storedConflict:
      'Het opgeslagen geslacht of de geboortedatum sluit {{others}} uit als ouder. Het veld {{field}} blijft leeg.',
    femaleSire: 'Is vrouwelijk, maar ook vader van {{others}}. Het geslacht blijft onbekend.',
    maleDam: 'Is mannelijk, maar ook moeder van {{others}}. Het geslacht blijft onbekend.',
    parentNotOlder: 'Is niet ouder dan nakomeling {{others}}. De geboortedatum ({{value}}) blijft leeg.',
    offspringNotYounger: 'Is niet jonger dan ouder {{others}}. De geboortedatum ({{value}}) blijft leeg.',
    pairingConflict: '‘{{value}}’ is in strijd met een fokplan of nest. Het veld {{field}} blijft leeg.',
    futureDate: 'De datum onder ‘{{field}}’ ({{value}}) ligt in de toekomst en blijft leeg.',
    deathBeforeBirth: 'Is overleden vóór de geboorte. De datum onder ‘{{field}}’ ({{value}}) blijft leeg.',
    unreadableValue: '‘{{value}}’ is niet leesbaar onder ‘{{field}}’.',
    valueTooLong: 'De tekst onder ‘{{field}}’ is te lang voor dat veld.',
    duplicateRow: 'Is mogelijk hetzelfde dier als {{others}}. Beide worden geïmporteerd.',
    ambiguousMatch: 'Staat misschien al in deze stamboom, maar dat is niet zeker. Wordt als nieuw dier toegevoegd.',
    missingName: 'Heeft geen naam, ID of stamboeknummer.',
    roundedNumber:
      'Het nummer onder ‘{{field}}’ is cijfers kwijtgeraakt bij het opslaan als CSV ({{value}}). Importeer liever het oorspronkelijke xlsx-bestand.',
  },
  result: {
    title: 'Import voltooid',
    added_one: '{{count, number}} dier is toegevoegd aan {{treeName}}.',
    added_other: '{{count, number}} dieren zijn toegevoegd aan {{treeName}}.',
    noneAdded: 'Alle dieren stonden al in {{treeName}}.',
    checkHint:
      'Filter de lijst op het label ‘{{tagName}}’ om de dieren met een waarschuwing te vinden. Onbruikbare waarden staan in hun notities.',
    showAnimals: 'Dieren tonen',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Dit bestand is geen UTF-8-tekst en geen xlsx-werkmap. Sla het in je spreadsheetprogramma op als ‘CSV UTF-8’ of xlsx.',
  importUnreadableWorkbook:
    'Dit bestand is beschadigd of geen spreadsheet. Sla het opnieuw op als xlsx of ‘CSV UTF-8’.',
  importNoRows: 'Dit bestand bevat geen dieren. Er is een rij met kolomnamen nodig, en dan één rij per dier.',
  importNoNameColumn: 'Kies de kolom met de naam of ID van elk dier.',
  importFileTooLarge:
    'Dit bestand is groter dan {{maxMegabytes, number}} MB. Verwijder afbeeldingen of splits het in kleinere bestanden.',
  importWorkbookTooLarge:
    'Deze werkmap is uitgepakt groter dan {{maxMegabytes, number}} MB. Sla het werkblad met je dieren op als ‘CSV UTF-8’.',
  importTooManyRows: 'Dit bestand heeft meer dan {{maxRowCount, number}} rijen. Splits het in kleinere bestanden.',
  importTooManyWorkbookRows:
    'Een werkblad heeft meer dan {{maxRowCount, number}} rijen. Sla het op als ‘CSV UTF-8’, daar passen er meer in.',
  importTooManyColumns: 'Dit bestand heeft meer dan {{maxColumnCount, number}} kolommen. Er is één rij per dier nodig.',
  importTooManyNames:
    'Dit zou meer dan {{maxNameCount, number}} diersoorten of labels maken. Controleer welke kolommen als Diersoort en Labels worden geïmporteerd.',
  importUnclosedQuote:
    'Een aanhalingsteken in rij {{rowNumber}} is niet goed gesloten. Verbeter die rij of sla het bestand op als xlsx.',
  importNotesTooLong:
    'Rij {{rowNumber}} bevat meer tekst dan in de notities van een dier past. Kort die in en probeer het opnieuw.',
};
