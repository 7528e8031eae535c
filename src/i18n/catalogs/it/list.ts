import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Tutti',
  mine: 'Miei',
  notMine: 'Non miei',
  living: 'In vita',
  deceased: 'Deceduti',
  sexes: {
    male: 'Maschi',
    female: 'Femmine',
    unknown: 'Non sessati',
  },
  quotedSearch: '«{{searchText}}»',
  criteria: {
    speciesId: 'Specie',
    sexes: 'Sesso',
    saleStatuses: 'Stato di vendita',
    isDeceased: 'In vita o deceduti',
    isExternal: 'Proprietario',
    tagIds: 'Etichette',
  },
  filter: {
    title: 'Filtra',
    activeLabel: 'Filtra, attivi: {{count, number}}',
    showAnimals_one: 'Mostra {{count, number}} animale',
    showAnimals_other: 'Mostra {{count, number}} animali',
    titleWithSort: 'Ordina e filtra',
  },
  results: {
    count: '{{matchCount, number}} su {{totalCount, number}}',
    reset: 'Azzera',
    showAll: 'Mostra tutti gli animali',
    noMatchesMessage: 'Nessun animale di questo albero soddisfa tutti i filtri.',
  },
  sort: {
    title: 'Ordine',
    name: 'Nome',
    age: 'Età',
    newest: 'Recenti',
  },
  sortHint: {
    name: 'Dalla A alla Z',
    age: 'Prima i più giovani',
    newest: 'Prima gli ultimi aggiunti',
  },
  selection: {
    start: 'Seleziona animali',
    count_one: '{{count, number}} selezionato',
    count_other: '{{count, number}} selezionati',
    selectAll: 'Seleziona tutti',
    deselectAll: 'Deseleziona tutti',
    tag: 'Etichetta',
    sale: 'Vendita',
    taggedCount: 'Su {{taggedCount, number}} di {{totalCount, number}}',
  },
  menu: 'Seleziona o esporta',
};
