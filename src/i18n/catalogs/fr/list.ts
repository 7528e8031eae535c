import type * as english from '../en/list';

export const list: typeof english.list = {
  all: 'Tous',
  mine: 'Les miens',
  notMine: 'Pas à moi',
  living: 'Vivants',
  deceased: 'Décédés',
  sexes: {
    male: 'Mâles',
    female: 'Femelles',
    unknown: 'Non sexés',
  },
  quotedSearch: '« {{searchText}} »',
  criteria: {
    speciesId: 'Espèce',
    sexes: 'Sexe',
    saleStatuses: 'Statut de vente',
    isDeceased: 'Vivants ou décédés',
    isExternal: 'Propriétaire',
    tagIds: 'Étiquettes',
  },
  filter: {
    title: 'Filtrer',
    activeLabel: 'Filtrer, actifs : {{count, number}}',
    showAnimals_one: 'Afficher {{count, number}} animal',
    showAnimals_other: 'Afficher {{count, number}} animaux',
    titleWithSort: 'Trier et filtrer',
  },
  results: {
    count: '{{matchCount, number}} sur {{totalCount, number}}',
    reset: 'Réinitialiser',
    showAll: 'Afficher tous les animaux',
    noMatchesMessage: 'Aucun animal de cet arbre ne correspond à tous ces filtres.',
  },
  sort: {
    title: 'Tri',
    name: 'Nom',
    age: 'Âge',
    newest: 'Récents',
  },
  sortHint: {
    name: 'De A à Z',
    age: 'Plus jeunes d’abord',
    newest: 'Derniers ajouts d’abord',
  },
  selection: {
    start: 'Sélectionner des animaux',
    count_one: '{{count, number}} sélectionné',
    count_other: '{{count, number}} sélectionnés',
    selectAll: 'Tout sélectionner',
    deselectAll: 'Tout désélectionner',
    tag: 'Étiqueter',
    sale: 'Vente',
    taggedCount: 'Sur {{taggedCount, number}} des {{totalCount, number}}',
  },
  menu: 'Sélectionner ou exporter',
};
