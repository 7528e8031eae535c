import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Würfe',
  detailTitle: 'Wurf',
  emptyTitle: 'Noch keine Würfe',
  emptyMessage: 'Trage eine Geburt ein, mit oder ohne Plan, und lege alle Nachkommen auf einmal an.',
  bornCount_one: '{{count, number}} geboren',
  bornCount_other: '{{count, number}} geboren',
  aliveCount_one: '{{count, number}} lebend',
  aliveCount_other: '{{count, number}} lebend',
  unrecordedCount_one: '{{count, number}} noch nicht erfasst',
  unrecordedCount_other: '{{count, number}} noch nicht erfasst',
  recorded: 'Erfasst',
  exporting: 'Ahnentafeln werden erstellt',
  field: {
    birthDate: 'Wurftag',
    bornCount: 'Geboren',
    aliveCount: 'Lebend',
  },
  action: {
    record: 'Wurf eintragen',
    edit: 'Wurf ändern',
    addOffspring: 'Jungtiere anlegen',
    openPlan: 'Zuchtplan öffnen',
    export: 'Ahnentafeln exportieren',
  },
  form: {
    increase: '{{label}}: eins mehr',
    decrease: '{{label}}: eins weniger',
    createsOffspring: 'Als Tiere anlegen',
    offspringCount: 'Anzahl',
    offspringLabel: 'Jungtier {{position, number}}: {{label}}',
    offspringHint:
      'Behalte die Namensvorschläge oder tippe eigene. Eltern, Tierart, Rasse und Geburtsdatum werden übernommen.',
    existingCount_one:
      '{{count, number}} Tier mit dieser Mutter und diesem Geburtstag ist schon erfasst und kommt zum Wurf.',
    existingCount_other:
      '{{count, number}} Tiere mit dieser Mutter und diesem Geburtstag sind schon erfasst und kommen zum Wurf.',
    lockedCount_one: '{{count, number}} weiteres mit Premium anlegen',
    lockedCount_other: '{{count, number}} weitere mit Premium anlegen',
    lockedHint:
      'Die Gratisversion erlaubt {{limit, number}} Tiere. Du kannst jetzt speichern und den Rest später anlegen.',
  },
  correction: {
    title_one: 'Auch {{count, number}} Tier ändern?',
    title_other: 'Auch {{count, number}} Tiere ändern?',
    message: 'Die Tiere dieses Wurfs können das korrigierte Geburtsdatum oder den Vater übernehmen.',
    damMessage: 'Die Mutter wurde geändert. Tiere, die ihre bisherige Mutter behalten, verlassen diesen Wurf.',
    litterOnly: 'Nur den Wurf',
    litterAndAnimals: 'Tiere ändern',
  },
  deletion: {
    action: 'Wurf löschen',
    title: 'Diesen Wurf löschen?',
    message: 'Zahlen und Notizen werden gelöscht. Die Tiere bleiben im Stammbaum.',
  },
  history: {
    birthLitter: 'Stammt aus',
    parentLitters: 'Eigene Würfe',
    plans: 'Zuchtpläne',
    meanBorn: 'Ø geboren',
    emptyTitle: 'Noch keine Würfe oder Pläne',
    emptyMessage: 'Hier erscheinen der Wurf, aus dem dieses Tier stammt, und seine eigenen Würfe und Pläne.',
  },
  planChoice: {
    title: 'Ist das der Wurf von {{pair}}?',
    message: 'Der Zuchtplan dieses Paares wartet noch auf seinen Wurf.',
    accept: 'Diesem Zuchtplan zuordnen',
    decline: 'Ohne Zuchtplan speichern',
  },
  newborn: 'Neugeboren',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Dieser Plan hat schon einen Wurf.',
  birthBeforeMating: 'Darf nicht vor dem Deckdatum liegen ({{matingDate, date}}).',
  aliveExceedsBorn: 'Es können nicht mehr leben als geboren wurden ({{bornCount, number}}).',
  animalsExceedBorn: 'Es können nicht weniger geboren sein, als der Wurf Tiere hat ({{animalCount, number}}).',
};
