import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Todos',
  mine: 'Meus',
  notMine: 'Não são meus',
  living: 'Vivos',
  deceased: 'Falecidos',
  sexes: {
    male: 'Machos',
    female: 'Fêmeas',
    unknown: 'Não sexados',
  },
  quotedSearch: '“{{searchText}}”',
  criteria: {
    speciesId: 'Espécie',
    sexes: 'Sexo',
    saleStatuses: 'Status de venda',
    isDeceased: 'Vivos ou falecidos',
    isExternal: 'Proprietário',
    tagIds: 'Etiquetas',
  },
  filter: {
    title: 'Filtrar',
    activeLabel: 'Filtrar, ativos: {{count, number}}',
    showAnimals_one: 'Mostrar {{count, number}} animal',
    showAnimals_other: 'Mostrar {{count, number}} animais',
    titleWithSort: 'Ordenar e filtrar',
  },
  results: {
    count: '{{matchCount, number}} de {{totalCount, number}}',
    reset: 'Limpar',
    showAll: 'Mostrar todos os animais',
    noMatchesMessage: 'Nenhum animal desta árvore atende a todos os filtros.',
  },
  sort: {
    title: 'Ordem',
    name: 'Nome',
    age: 'Idade',
    newest: 'Recentes',
  },
  sortHint: {
    name: 'De A a Z',
    age: 'Mais novos primeiro',
    newest: 'Últimos adicionados primeiro',
  },
  selection: {
    start: 'Selecionar animais',
    count_one: '{{count, number}} selecionado',
    count_other: '{{count, number}} selecionados',
    selectAll: 'Selecionar todos',
    deselectAll: 'Desmarcar todos',
    tag: 'Etiquetar',
    sale: 'Venda',
    taggedCount: 'Em {{taggedCount, number}} de {{totalCount, number}}',
  },
  menu: 'Selecionar ou exportar',
};
