export const list = {
  all: 'All',
  mine: 'Mine',
  notMine: 'Not mine',
  living: 'Living',
  deceased: 'Deceased',
  sexes: {
    male: 'Males',
    female: 'Females',
    unknown: 'Unsexed',
  },
  quotedSearch: '“{{searchText}}”',
  criteria: {
    speciesId: 'Species',
    sexes: 'Sex',
    saleStatuses: 'Sale status',
    isDeceased: 'Living or deceased',
    isExternal: 'Owner',
    tagIds: 'Tags',
  },
  filter: {
    title: 'Filter',
    activeLabel: 'Filter, active: {{count, number}}',
    showAnimals_one: 'Show {{count, number}} animal',
    showAnimals_other: 'Show {{count, number}} animals',
    titleWithSort: 'Sort and filter',
  },
  results: {
    count: '{{matchCount, number}} of {{totalCount, number}}',
    reset: 'Reset',
    showAll: 'Show all animals',
    noMatchesMessage: 'No animal in this tree fits all of these filters.',
  },
  sort: {
    title: 'Order',
    name: 'Name',
    age: 'Age',
    newest: 'Newest',
  },
  sortHint: {
    name: 'A to Z',
    age: 'Youngest first',
    newest: 'Last added first',
  },
  selection: {
    start: 'Select animals',
    count_one: '{{count, number}} selected',
    count_other: '{{count, number}} selected',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    tag: 'Tag',
    sale: 'Sale status',
    taggedCount: 'On {{taggedCount, number}} of {{totalCount, number}}',
  },
  menu: 'Select or export',
};

export const listFailures = {};
