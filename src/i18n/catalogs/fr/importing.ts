import type * as english from '../en/importing';

export const importing: typeof english.importing = {
  title: 'Importer',
  action: 'Importer un tableau',
  actionHint: 'Depuis Excel, un CSV ou un autre logiciel d’élevage',
  checkTag: 'À vérifier',
  defaultName: 'Sans nom',
  animalInRow: '{{name}} (ligne {{rowNumber}})',
  notePrefix: 'Non importé – {{field}} :',
  skippedRow: 'La ligne {{rowNumber}} n’est pas un animal : {{text}}',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  showAll: 'Tout afficher',
  pick: {
    title: 'Reprenez vos données',
    message: 'Une ligne par animal suffit. Vous voyez le résultat avant tout enregistrement.',
    spreadsheet: {
      title: 'Votre propre tableau',
      description: 'xlsx, CSV ou TSV, colonnes dans n’importe quel ordre',
    },
    program: {
      title: 'L’export d’un autre logiciel',
      description: 'Comme Kintraks, ZooEasy, Everbreed ou BreedMate',
    },
    breeder: {
      title: 'Le fichier de pedigree d’un éleveur',
      description: 'Les ancêtres déjà présents sont reconnus',
    },
    limits:
      'CSV : jusqu’à {{csvRowCount, number}} lignes et {{csvMegabytes, number}} Mo.\nxlsx : jusqu’à {{xlsxRowCount, number}} lignes et {{xlsxMegabytes, number}} Mo.',
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    failureTitle: 'Impossible d’importer ce fichier',
  },
  progress: {
    reading: 'Lecture du fichier',
    checking: 'Vérification des données',
    importing: 'Importation de vos animaux',
    message: 'Si vous annulez, rien n’est modifié.',
  },
  mapping: {
    title: 'Vérifier les colonnes',
    sheet: 'Feuille',
    destination: 'Importer dans',
    newTree: 'Un nouvel arbre',
    hasHeaderRow: 'La première ligne nomme les colonnes',
    columns: 'Colonnes',
    columnsHint: 'Touchez une colonne pour changer son usage. Chacune peut devenir un champ personnalisé.',
    keepAll: 'Tout garder',
    columnTitle: 'Importer « {{header}} » comme',
    preview: 'Aperçu',
    openQuestions_one: 'Répondez à {{count, number}} question pour continuer',
    openQuestions_other: 'Répondez à {{count, number}} questions pour continuer',
  },
  question: {
    sheet: 'Quelle feuille contient les animaux ?',
    species: 'De quelle espèce sont ces animaux ?',
    speciesHint: 'Pour les lignes sans espèce.',
    dateOrder: 'Dans {{example}}, le jour ou le mois vient-il en premier ?',
    dayMonthYear: 'Jour d’abord',
    monthDayYear: 'Mois d’abord',
    sexCode: 'À quel sexe correspond « {{code}} » ?',
    examples: 'Par exemple : {{example}}',
    weightUnit: 'Quelle est l’unité de {{example}} sous « {{header}} » ?',
    decimalSeparator: 'Quel nombre est {{example}} ?',
    aboutNumber: 'Environ {{value, number}}',
  },
  target: {
    omitted: 'Ignorée',
    custom: 'Champ personnalisé',
    id: 'Identifiant',
    sireId: 'Identifiant du père',
    damId: 'Identifiant de la mère',
    sireRegistrationNo: 'N° d’inscription du père',
    damRegistrationNo: 'N° d’inscription de la mère',
    weight: 'Poids',
    status: 'Statut',
    tags: 'Étiquettes',
  },
  preview: {
    new: 'Nouveaux',
    matched: 'Déjà là',
    toCheck: 'À vérifier',
    newAnimals: 'Nouveaux animaux',
    createdParents_one: '{{count, number}} parent sans ligne est ajouté comme « Pas à moi ».',
    createdParents_other: '{{count, number}} parents sans ligne sont ajoutés comme « Pas à moi ».',
    warnings: 'Avertissements',
    warningsHint:
      'Ces animaux sont importés avec l’étiquette « {{tagName}} ». Toute valeur inutilisable va dans leurs notes.',
    details: 'Autres changements',
    newSpecies: 'Nouvelles espèces',
    newFields: 'Nouveaux champs personnalisés',
    omittedColumns: 'Colonnes ignorées',
    skippedRows: 'Lignes ignorées',
    limitTitle: 'Cet import nécessite Premium',
    limit: {
      animals: 'La version gratuite est limitée à {{limit, number}} animaux. Rien n’est enregistré sans Premium.',
      trees:
        'La version gratuite est limitée à {{limit, number}} arbre. Vous pouvez aussi revenir et importer dans le vôtre.',
    },
    import_one: 'Importer {{count, number}} animal',
    import_other: 'Importer {{count, number}} animaux',
    fillOnly: 'Compléter les champs vides',
  },
  matches: {
    title: 'Déjà dans cet arbre',
    hint: 'Seuls les champs vides sont complétés. Vos valeurs restent inchangées.',
    reason: {
      importKey: 'Même fiche',
      registrationNo: 'Même numéro d’inscription',
      name: 'Même nom',
    },
    filled: 'Ajoute : {{fields}}',
    difference: '{{field}} : « {{storedValue}} » est conservé, le fichier indique « {{fileValue}} »',
    separate: 'Ce n’est pas le même animal',
    inFile: 'Dans le fichier',
  },
  warning: {
    ownParent: 'Figure comme son propre parent. Le champ {{field}} reste vide.',
    cycle: 'Serait son propre ancêtre, par {{others}}. Le champ {{field}} reste vide.',
    sameParents: 'A {{others}} à la fois pour père et pour mère. Le champ {{field}} reste vide.',
    speciesMismatch: 'N’est pas de la même espèce que son parent {{others}}. Le champ {{field}} reste vide.',
    ambiguousParent: '« {{value}} » correspond à plusieurs animaux : {{others}}. Le champ {{field}} reste vide.',
    storedConflict:
      'Le sexe ou la date de naissance enregistrés excluent {{others}} comme parent. Le champ {{field}} reste vide.',
    femaleSire: 'Est une femelle, mais aussi le père {{others, withDe}}. Le sexe reste inconnu.',
    maleDam: 'Est un mâle, mais aussi la mère {{others, withDe}}. Le sexe reste inconnu.',
    parentNotOlder:
      'Sa naissance ne précède pas celle de sa descendance {{others}}. La date de naissance ({{value}}) reste vide.',
    offspringNotYounger: 'N’est pas plus jeune que son parent {{others}}. La date de naissance ({{value}}) reste vide.',
    pairingConflict: '« {{value}} » contredit un projet d’élevage ou une portée. Le champ {{field}} reste vide.',
    futureDate: 'La date sous « {{field}} » ({{value}}) est dans le futur et reste vide.',
    deathBeforeBirth: 'Le décès précède la naissance. La date sous « {{field}} » ({{value}}) reste vide.',
    unreadableValue: '« {{value}} » est illisible sous « {{field}} ».',
    valueTooLong: 'Le texte sous « {{field}} » est trop long pour ce champ.',
    duplicateRow: 'Est peut-être un doublon {{others, withDe}}. Les deux sont importés.',
    ambiguousMatch: 'Est peut-être déjà dans cet arbre, sans certitude. Une nouvelle fiche est créée.',
    missingName: 'N’a ni nom, ni identifiant, ni numéro d’inscription.',
    roundedNumber:
      'Le numéro sous « {{field}} » a perdu des chiffres à l’enregistrement en CSV ({{value}}). Importez plutôt le fichier xlsx d’origine.',
  },
  result: {
    title: 'Import terminé',
    added_one: '{{count, number}} animal a été ajouté à {{treeName}}.',
    added_other: '{{count, number}} animaux ont été ajoutés à {{treeName}}.',
    noneAdded: 'Tous les animaux étaient déjà dans {{treeName}}.',
    checkHint:
      'Filtrez la liste par l’étiquette « {{tagName}} » pour trouver les animaux signalés. Leurs notes contiennent les valeurs inutilisables.',
    showAnimals: 'Voir les animaux',
  },
};

export const importingFailures: typeof english.importingFailures = {
  importNotUtf8:
    'Ce fichier n’est ni du texte UTF-8 ni un classeur xlsx. Dans votre tableur, enregistrez-le en « CSV UTF-8 » ou xlsx.',
  importUnreadableWorkbook:
    'Ce fichier est endommagé ou n’est pas un tableau. Réenregistrez-le en xlsx ou « CSV UTF-8 ».',
  importNoRows:
    'Ce fichier ne contient aucun animal. Il faut une ligne de noms de colonnes, puis une ligne par animal.',
  importNoNameColumn: 'Choisissez la colonne du nom ou de l’identifiant des animaux.',
  importFileTooLarge:
    'Ce fichier dépasse {{maxMegabytes, number}} Mo. Retirez ses images ou divisez-le en fichiers plus petits.',
  importWorkbookTooLarge:
    'Ce classeur dépasse {{maxMegabytes, number}} Mo une fois décompressé. Enregistrez la feuille des animaux en « CSV UTF-8 ».',
  importTooManyRows: 'Ce fichier compte plus de {{maxRowCount, number}} lignes. Divisez-le en fichiers plus petits.',
  importTooManyWorkbookRows:
    'Une feuille de ce classeur compte plus de {{maxRowCount, number}} lignes. Enregistrez-la en « CSV UTF-8 », qui en accepte davantage.',
  importTooManyColumns: 'Ce fichier compte plus de {{maxColumnCount, number}} colonnes. Il faut une ligne par animal.',
  importTooManyNames:
    'Cela créerait plus de {{maxNameCount, number}} espèces ou étiquettes. Vérifiez les colonnes importées comme Espèce et Étiquettes.',
  importUnclosedQuote:
    'Un guillemet de la ligne {{rowNumber}} est mal fermé. Corrigez cette ligne ou enregistrez le fichier en xlsx.',
  importNotesTooLong:
    'La ligne {{rowNumber}} contient plus de texte que les notes d’un animal n’en acceptent. Raccourcissez-le et réessayez.',
};
