import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Alle',
  mine: 'Meine',
  notMine: 'Nicht meine',
  living: 'Lebend',
  deceased: 'Verstorben',
  sexes: {
    male: 'Männlich',
    female: 'Weiblich',
    unknown: 'Unbestimmt',
  },
  quotedSearch: '„{{searchText}}“',
  criteria: {
    speciesId: 'Tierart',
    sexes: 'Geschlecht',
    saleStatuses: 'Verkaufsstatus',
    isDeceased: 'Lebend oder verstorben',
    isExternal: 'Besitz',
    tagIds: 'Tags',
  },
  filter: {
    title: 'Filter',
    activeLabel: 'Filter, aktiv: {{count, number}}',
    showAnimals_one: '{{count, number}} Tier anzeigen',
    showAnimals_other: '{{count, number}} Tiere anzeigen',
    titleWithSort: 'Sortieren und filtern',
  },
  results: {
    count: '{{matchCount, number}} von {{totalCount, number}}',
    reset: 'Zurücksetzen',
    showAll: 'Alle Tiere anzeigen',
    noMatchesMessage: 'Kein Tier in diesem Stammbaum passt zu allen Filtern.',
  },
  sort: {
    title: 'Reihenfolge',
    name: 'Name',
    age: 'Alter',
    newest: 'Neueste',
  },
  sortHint: {
    name: 'A bis Z',
    age: 'Jüngste zuerst',
    newest: 'Zuletzt erfasste zuerst',
  },
  selection: {
    start: 'Tiere auswählen',
    count_one: '{{count, number}} gewählt',
    count_other: '{{count, number}} gewählt',
    selectAll: 'Alle auswählen',
    deselectAll: 'Auswahl aufheben',
    tag: 'Tags',
    sale: 'Verkauf',
    taggedCount: 'Bei {{taggedCount, number}} von {{totalCount, number}}',
  },
  menu: 'Auswählen oder exportieren',
};
