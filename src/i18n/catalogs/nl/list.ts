import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Alle',
  mine: 'Van mij',
  notMine: 'Niet van mij',
  living: 'In leven',
  deceased: 'Overleden',
  sexes: {
    male: 'Mannelijk',
    female: 'Vrouwelijk',
    unknown: 'Ongesekst',
  },
  quotedSearch: '‘{{searchText}}’',
  criteria: {
    speciesId: 'Diersoort',
    sexes: 'Geslacht',
    saleStatuses: 'Verkoopstatus',
    isDeceased: 'In leven of overleden',
    isExternal: 'Eigenaar',
    tagIds: 'Labels',
  },
  filter: {
    title: 'Filter',
    activeLabel: 'Filter, actief: {{count, number}}',
    showAnimals_one: '{{count, number}} dier tonen',
    showAnimals_other: '{{count, number}} dieren tonen',
    titleWithSort: 'Sorteren en filteren',
  },
  results: {
    count: '{{matchCount, number}} van {{totalCount, number}}',
    reset: 'Wissen',
    showAll: 'Alle dieren tonen',
    noMatchesMessage: 'Geen dier in deze stamboom voldoet aan alle filters.',
  },
  sort: {
    title: 'Volgorde',
    name: 'Naam',
    age: 'Leeftijd',
    newest: 'Nieuwste',
  },
  sortHint: {
    name: 'A tot Z',
    age: 'Jongste eerst',
    newest: 'Laatst toegevoegd eerst',
  },
  selection: {
    start: 'Dieren selecteren',
    count_one: '{{count, number}} gekozen',
    count_other: '{{count, number}} gekozen',
    selectAll: 'Alles selecteren',
    deselectAll: 'Selectie wissen',
    tag: 'Labels',
    sale: 'Verkoop',
    taggedCount: 'Bij {{taggedCount, number}} van {{totalCount, number}}',
  },
  menu: 'Selecteren of exporteren',
};
