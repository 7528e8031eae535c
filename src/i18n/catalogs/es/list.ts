import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Todos',
  mine: 'Míos',
  notMine: 'No son míos',
  living: 'Vivos',
  deceased: 'Fallecidos',
  sexes: {
    male: 'Machos',
    female: 'Hembras',
    unknown: 'Sin sexar',
  },
  quotedSearch: '«{{searchText}}»',
  criteria: {
    speciesId: 'Especie',
    sexes: 'Sexo',
    saleStatuses: 'Estado de venta',
    isDeceased: 'Vivos o fallecidos',
    isExternal: 'Propietario',
    tagIds: 'Etiquetas',
  },
  filter: {
    title: 'Filtrar',
    activeLabel: 'Filtrar, activos: {{count, number}}',
    showAnimals_one: 'Mostrar {{count, number}} animal',
    showAnimals_other: 'Mostrar {{count, number}} animales',
    titleWithSort: 'Ordenar y filtrar',
  },
  results: {
    count: '{{matchCount, number}} de {{totalCount, number}}',
    reset: 'Restablecer',
    showAll: 'Mostrar todos los animales',
    noMatchesMessage: 'Ningún animal de este árbol cumple todos estos filtros.',
  },
  sort: {
    title: 'Orden',
    name: 'Nombre',
    age: 'Edad',
    newest: 'Recientes',
  },
  sortHint: {
    name: 'De la A a la Z',
    age: 'Más jóvenes primero',
    newest: 'Últimos añadidos primero',
  },
  selection: {
    start: 'Seleccionar animales',
    count_one: '{{count, number}} seleccionado',
    count_other: '{{count, number}} seleccionados',
    selectAll: 'Seleccionar todos',
    deselectAll: 'Anular selección',
    tag: 'Etiquetar',
    sale: 'Venta',
    taggedCount: 'En {{taggedCount, number}} de {{totalCount, number}}',
  },
  menu: 'Seleccionar o exportar',
};
