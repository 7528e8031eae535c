import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importar',
  action: 'Importar hoja de cálculo',
  actionHint: 'Desde Excel, CSV u otro programa de cría',
  checkTag: 'Revisar',
  defaultName: 'Sin nombre',
  animalInRow: '{{name}} (fila {{rowNumber}})',
  notePrefix: 'No importado – {{field}}:',
  skippedRow: 'La fila {{rowNumber}} no es un animal: {{text}}',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  showAll: 'Ver todo',
  pick: {
    title: 'Trae tus registros',
    message: 'Basta con una fila por animal. Verás el resultado antes de guardar nada.',
    spreadsheet: {
      title: 'Tu propia hoja de cálculo',
      description: 'xlsx, CSV o TSV, con las columnas en cualquier orden',
    },
    program: {
      title: 'La exportación de otro programa',
      description: 'Como Kintraks, ZooEasy, Everbreed o BreedMate',
    },
    breeder: {
      title: 'El archivo de pedigrí de un criador',
      description: 'Se reconocen los antepasados que ya tienes',
    },
    limits:
      'CSV: hasta {{csvRowCount, number}} filas y {{csvMegabytes, number}} MB.\nxlsx: hasta {{xlsxRowCount, number}} filas y {{xlsxMegabytes, number}} MB.',
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    failureTitle: 'No se puede importar este archivo',
  },
  progress: {
    reading: 'Leyendo el archivo',
    checking: 'Comprobando los registros',
    importing: 'Importando tus animales',
    message: 'Si cancelas, no cambia nada.',
  },
  mapping: {
    title: 'Revisa las columnas',
    sheet: 'Hoja',
    destination: 'Importar en',
    newTree: 'Un árbol nuevo',
    hasHeaderRow: 'La primera fila nombra las columnas',
    columns: 'Columnas',
    columnsHint: 'Toca una columna para cambiar su uso. Cualquiera puede ser un campo personalizado.',
    keepAll: 'Conservar todas',
    columnTitle: 'Importar «{{header}}» como',
    preview: 'Vista previa',
    openQuestions_one: 'Responde {{count, number}} pregunta para continuar',
    openQuestions_other: 'Responde {{count, number}} preguntas para continuar',
  },
  question: {
    sheet: '¿Qué hoja contiene los animales?',
    species: '¿De qué especie son estos animales?',
    speciesHint: 'Para las filas sin especie.',
    dateOrder: '¿En {{example}} va primero el día o el mes?',
    dayMonthYear: 'Primero el día',
    monthDayYear: 'Primero el mes',
    sexCode: '¿Qué sexo indica «{{code}}»?',
    examples: 'Por ejemplo: {{example}}',
    weightUnit: '¿Cuál es la unidad de {{example}} en «{{header}}»?',
    decimalSeparator: '¿Qué número es {{example}}?',
    aboutNumber: 'Cerca de {{value, number}}',
  },
  target: {
    omitted: 'Omitida',
    custom: 'Campo personalizado',
    id: 'ID',
    sireId: 'ID del padre',
    damId: 'ID de la madre',
    sireRegistrationNo: 'Registro del padre',
    damRegistrationNo: 'Registro de la madre',
    weight: 'Peso',
    status: 'Estado',
    tags: 'Etiquetas',
  },
  preview: {
    new: 'Nuevos',
    matched: 'Ya están',
    toCheck: 'Por revisar',
    newAnimals: 'Animales nuevos',
    createdParents_one: '{{count, number}} progenitor no tiene fila propia y se añade como «No es mío».',
    createdParents_other: '{{count, number}} progenitores no tienen fila propia y se añaden como «No es mío».',
    warnings: 'Avisos',
    warningsHint:
      'Estos animales se importan con la etiqueta «{{tagName}}». Los valores que no se pueden usar van a sus notas.',
    details: 'Otros cambios',
    newSpecies: 'Especies nuevas',
    newFields: 'Campos personalizados nuevos',
    omittedColumns: 'Columnas omitidas',
    skippedRows: 'Filas omitidas',
    limitTitle: 'Esta importación requiere Premium',
    limit: {
      animals: 'La versión gratuita admite {{limit, number}} animales. No se guarda nada sin Premium.',
      trees: 'La versión gratuita admite {{limit, number}} árbol. También puedes volver e importar en el que tienes.',
    },
    import_one: 'Importar {{count, number}} animal',
    import_other: 'Importar {{count, number}} animales',
    fillOnly: 'Rellenar campos vacíos',
  },
  matches: {
    title: 'Ya en este árbol',
    hint: 'Solo se rellenan los campos vacíos. Tus valores no cambian.',
    reason: {
      importKey: 'Misma ficha',
      registrationNo: 'Mismo número de registro',
      name: 'Mismo nombre',
    },
    filled: 'Añade: {{fields}}',
    difference: '{{field}}: se conserva «{{storedValue}}», el archivo dice «{{fileValue}}»',
    separate: 'No es el mismo animal',
    inFile: 'En el archivo',
  },
  warning: {
    ownParent: 'Figura como su propio progenitor. El campo {{field}} queda vacío.',
    cycle: 'Sería su propio antepasado, a través de {{others}}. El campo {{field}} queda vacío.',
    sameParents: 'Tiene a {{others}} como padre y madre. El campo {{field}} queda vacío.',
    speciesMismatch: 'Es de otra especie que su progenitor {{others}}. El campo {{field}} queda vacío.',
    ambiguousParent: '«{{value}}» coincide con varios animales: {{others}}. El campo {{field}} queda vacío.',
    storedConflict:
      'El sexo o la fecha de nacimiento que guardaste descarta a {{others}} como progenitor. El campo {{field}} queda vacío.',
    femaleSire: 'Es hembra, pero también el padre de {{others}}. Queda sin sexar.',
    maleDam: 'Es macho, pero también la madre de {{others}}. Queda sin sexar.',
    parentNotOlder: 'No es mayor que su descendencia {{others}}. La fecha de nacimiento ({{value}}) queda vacía.',
    offspringNotYounger:
      'No es más joven que su progenitor {{others}}. La fecha de nacimiento ({{value}}) queda vacía.',
    pairingConflict: '«{{value}}» contradice un plan de cría o una camada. El campo {{field}} queda vacío.',
    futureDate: 'La fecha de «{{field}}» ({{value}}) es futura y queda vacía.',
    deathBeforeBirth: 'Murió antes de nacer. La fecha de «{{field}}» ({{value}}) queda vacía.',
    unreadableValue: 'No se puede leer «{{value}}» en «{{field}}».',
    valueTooLong: 'El texto de «{{field}}» es demasiado largo para ese campo.',
    duplicateRow: 'Puede ser un duplicado de {{others}}. Se importan ambos.',
    ambiguousMatch: 'Puede que ya esté en este árbol, pero no es seguro. Se añade como animal nuevo.',
    missingName: 'No tiene nombre, ID ni número de registro.',
    roundedNumber:
      'El número de «{{field}}» perdió cifras al guardarse como CSV ({{value}}). Importa mejor el archivo xlsx original.',
  },
  result: {
    title: 'Importación completada',
    added_one: 'Se ha añadido {{count, number}} animal a {{treeName}}.',
    added_other: 'Se han añadido {{count, number}} animales a {{treeName}}.',
    noneAdded: 'Todos los animales ya estaban en {{treeName}}.',
    checkHint:
      'Filtra la lista por la etiqueta «{{tagName}}» para ver los animales con aviso. Sus notas guardan los valores que no se pudieron usar.',
    showAnimals: 'Ver los animales',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Este archivo no es texto UTF-8 ni un libro xlsx. En tu hoja de cálculo, guárdalo como «CSV UTF-8» o xlsx.',
  importUnreadableWorkbook:
    'Este archivo está dañado o no es una hoja de cálculo. Guárdalo de nuevo como xlsx o «CSV UTF-8».',
  importNoRows:
    'Este archivo no tiene animales. Necesita una fila con los nombres de las columnas y una fila por animal.',
  importNoNameColumn: 'Elige la columna con el nombre o el ID de cada animal.',
  importFileTooLarge:
    'Este archivo supera los {{maxMegabytes, number}} MB. Quita las imágenes o divídelo en archivos más pequeños.',
  importWorkbookTooLarge:
    'Este libro supera los {{maxMegabytes, number}} MB al descomprimirse. Guarda la hoja de tus animales como «CSV UTF-8».',
  importTooManyRows: 'Este archivo tiene más de {{maxRowCount, number}} filas. Divídelo en archivos más pequeños.',
  importTooManyWorkbookRows:
    'Una hoja de este libro tiene más de {{maxRowCount, number}} filas. Guárdala como «CSV UTF-8», que admite más.',
  importTooManyColumns: 'Este archivo tiene más de {{maxColumnCount, number}} columnas. Necesita una fila por animal.',
  importTooManyNames:
    'Se crearían más de {{maxNameCount, number}} especies o etiquetas. Revisa qué columnas se importan como Especie y Etiquetas.',
  importUnclosedQuote:
    'Unas comillas de la fila {{rowNumber}} no están bien cerradas. Corrige esa fila o guarda el archivo como xlsx.',
  importNotesTooLong:
    'La fila {{rowNumber}} tiene más texto del que cabe en las notas de un animal. Acórtalo e inténtalo de nuevo.',
};
