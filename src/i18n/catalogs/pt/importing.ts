import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importar',
  action: 'Importar planilha',
  actionHint: 'Do Excel, CSV ou outro programa de criação',
  checkTag: 'Verificar',
  defaultName: 'Sem nome',
  animalInRow: '{{name}} (linha {{rowNumber}})',
  notePrefix: 'Não importado – {{field}}:',
  skippedRow: 'A linha {{rowNumber}} não é um animal: {{text}}',
  rowCount_one: '{{count, number}} linha',
  rowCount_other: '{{count, number}} linhas',
  showAll: 'Ver tudo',
  pick: {
    title: 'Traga seus registros',
    message: 'Basta uma linha por animal. Você vê o resultado antes de salvar.',
    spreadsheet: {
      title: 'Sua própria planilha',
      description: 'xlsx, CSV ou TSV, com colunas em qualquer ordem',
    },
    program: {
      title: 'A exportação de outro programa',
      description: 'Como Kintraks, ZooEasy, Everbreed ou BreedMate',
    },
    breeder: {
      title: 'O arquivo de pedigree de um criador',
      description: 'Os ancestrais que você já tem são reconhecidos',
    },
    limits:
      'CSV: até {{csvRowCount, number}} linhas e {{csvMegabytes, number}} MB.\nxlsx: até {{xlsxRowCount, number}} linhas e {{xlsxMegabytes, number}} MB.',
    choose: 'Escolher um arquivo',
    chooseAnother: 'Escolher outro arquivo',
    failureTitle: 'Não é possível importar este arquivo',
  },
  progress: {
    reading: 'Lendo o arquivo',
    checking: 'Verificando os registros',
    importing: 'Importando seus animais',
    message: 'Se você cancelar, nada será alterado.',
  },
  mapping: {
    title: 'Confira as colunas',
    sheet: 'Aba',
    destination: 'Importar para',
    newTree: 'Uma nova árvore',
    hasHeaderRow: 'A primeira linha nomeia as colunas',
    columns: 'Colunas',
    columnsHint: 'Toque em uma coluna para mudar seu uso. Qualquer uma pode virar um campo personalizado.',
    keepAll: 'Manter todas',
    columnTitle: 'Importar “{{header}}” como',
    preview: 'Prévia',
    openQuestions_one: 'Responda a {{count, number}} pergunta para continuar',
    openQuestions_other: 'Responda a {{count, number}} perguntas para continuar',
  },
  question: {
    sheet: 'Qual aba contém os animais?',
    species: 'De que espécie são estes animais?',
    speciesHint: 'Para as linhas sem espécie.',
    dateOrder: 'Em {{example}}, vem primeiro o dia ou o mês?',
    dayMonthYear: 'Dia primeiro',
    monthDayYear: 'Mês primeiro',
    sexCode: 'Qual sexo “{{code}}” indica?',
    examples: 'Por exemplo: {{example}}',
    weightUnit: 'Qual é a unidade de {{example}} em “{{header}}”?',
    decimalSeparator: 'Que número é {{example}}?',
    aboutNumber: 'Cerca de {{value, number}}',
  },
  target: {
    omitted: 'Ignorada',
    custom: 'Campo personalizado',
    id: 'ID',
    sireId: 'ID do pai',
    damId: 'ID da mãe',
    sireRegistrationNo: 'Registro do pai',
    damRegistrationNo: 'Registro da mãe',
    weight: 'Peso',
    status: 'Status',
    tags: 'Etiquetas',
  },
  preview: {
    new: 'Novos',
    matched: 'Já existem',
    toCheck: 'A verificar',
    newAnimals: 'Novos animais',
    createdParents_one: '{{count, number}} genitor não tem linha própria e é adicionado como “Não é meu”.',
    createdParents_other: '{{count, number}} genitores não têm linha própria e são adicionados como “Não é meu”.',
    warnings: 'Avisos',
    warningsHint:
      'Estes animais são importados com a etiqueta “{{tagName}}”. Valores que não podem ser usados vão para as notas.',
    details: 'Outras alterações',
    newSpecies: 'Novas espécies',
    newFields: 'Novos campos personalizados',
    omittedColumns: 'Colunas ignoradas',
    skippedRows: 'Linhas ignoradas',
    limitTitle: 'Esta importação requer o Premium',
    limit: {
      animals: 'A versão gratuita permite {{limit, number}} animais. Nada é salvo sem o Premium.',
      trees:
        'A versão gratuita permite {{limit, number}} árvore. Você também pode voltar e importar para a que já tem.',
    },
    import_one: 'Importar {{count, number}} animal',
    import_other: 'Importar {{count, number}} animais',
    fillOnly: 'Preencher campos vazios',
  },
  matches: {
    title: 'Já nesta árvore',
    hint: 'Só os campos vazios são preenchidos. Seus valores não mudam.',
    reason: {
      importKey: 'Mesma ficha',
      registrationNo: 'Mesmo número de registro',
      name: 'Mesmo nome',
    },
    filled: 'Adiciona: {{fields}}',
    difference: '{{field}}: mantém “{{storedValue}}”, o arquivo tem “{{fileValue}}”',
    separate: 'Não é o mesmo animal',
    inFile: 'No arquivo',
  },
  warning: {
    ownParent: 'Consta como seu próprio genitor. O campo {{field}} fica vazio.',
    cycle: 'Seria seu próprio ancestral, por meio de {{others}}. O campo {{field}} fica vazio.',
    sameParents: 'Tem {{others}} como pai e mãe. O campo {{field}} fica vazio.',
    speciesMismatch: 'É de espécie diferente do genitor {{others}}. O campo {{field}} fica vazio.',
    ambiguousParent: '“{{value}}” corresponde a vários animais: {{others}}. O campo {{field}} fica vazio.',
    storedConflict:
      'O sexo ou a data de nascimento salvos descartam {{others}} como genitor. O campo {{field}} fica vazio.',
    femaleSire: 'É fêmea, mas também pai de {{others}}. O sexo fica indefinido.',
    maleDam: 'É macho, mas também mãe de {{others}}. O sexo fica indefinido.',
    parentNotOlder: 'Não nasceu antes da prole {{others}}. A data de nascimento ({{value}}) fica vazia.',
    offspringNotYounger: 'Não nasceu depois do genitor {{others}}. A data de nascimento ({{value}}) fica vazia.',
    pairingConflict: '“{{value}}” contradiz um plano de acasalamento ou uma ninhada. O campo {{field}} fica vazio.',
    futureDate: 'A data em “{{field}}” ({{value}}) está no futuro e fica vazia.',
    deathBeforeBirth: 'Morreu antes de nascer. A data em “{{field}}” ({{value}}) fica vazia.',
    unreadableValue: 'Não é possível ler “{{value}}” em “{{field}}”.',
    valueTooLong: 'O texto em “{{field}}” é longo demais para esse campo.',
    duplicateRow: 'Pode ser um duplicado de {{others}}. Ambos são importados.',
    ambiguousMatch: 'Talvez já esteja nesta árvore, mas não é certo. É adicionado como novo animal.',
    missingName: 'Não tem nome, ID nem número de registro.',
    roundedNumber:
      'O número em “{{field}}” perdeu dígitos ao ser salvo como CSV ({{value}}). Importe o arquivo xlsx original.',
  },
  result: {
    title: 'Importação concluída',
    added_one: '{{count, number}} animal foi adicionado a {{treeName}}.',
    added_other: '{{count, number}} animais foram adicionados a {{treeName}}.',
    noneAdded: 'Todos os animais já estavam em {{treeName}}.',
    checkHint:
      'Filtre a lista pela etiqueta “{{tagName}}” para ver os animais com aviso. As notas guardam os valores que não puderam ser usados.',
    showAnimals: 'Ver os animais',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Este arquivo não é texto UTF-8 nem uma pasta de trabalho xlsx. No programa de planilhas, salve como “CSV UTF-8” ou xlsx.',
  importUnreadableWorkbook:
    'Este arquivo está danificado ou não é uma planilha. Salve de novo como xlsx ou “CSV UTF-8”.',
  importNoRows:
    'Este arquivo não tem animais. Ele precisa de uma linha com os nomes das colunas e uma linha por animal.',
  importNoNameColumn: 'Escolha a coluna com o nome ou o ID de cada animal.',
  importFileTooLarge:
    'Este arquivo tem mais de {{maxMegabytes, number}} MB. Remova as imagens ou divida em arquivos menores.',
  importWorkbookTooLarge:
    'Esta pasta de trabalho passa de {{maxMegabytes, number}} MB descompactada. Salve a aba dos animais como “CSV UTF-8”.',
  importTooManyRows: 'Este arquivo tem mais de {{maxRowCount, number}} linhas. Divida em arquivos menores.',
  importTooManyWorkbookRows:
    'Uma aba desta pasta de trabalho tem mais de {{maxRowCount, number}} linhas. Salve como “CSV UTF-8”, que aceita mais.',
  importTooManyColumns:
    'Este arquivo tem mais de {{maxColumnCount, number}} colunas. Ele precisa de uma linha por animal.',
  importTooManyNames:
    'Isso criaria mais de {{maxNameCount, number}} espécies ou etiquetas. Confira as colunas importadas como Espécie e Etiquetas.',
  importUnclosedQuote:
    'As aspas na linha {{rowNumber}} não foram fechadas corretamente. Corrija a linha ou salve o arquivo como xlsx.',
  importNotesTooLong:
    'A linha {{rowNumber}} tem mais texto do que cabe nas notas de um animal. Encurte e tente de novo.',
};
