import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Ajouter un arbre',
  active: 'Actif',
  treeCount_one: '{{count, number}} arbre',
  treeCount_other: '{{count, number}} arbres',
  openHint: 'Affiche les animaux de cet arbre',
  switcherTitle: 'Vos arbres',
  unlimited: 'Arbres illimités',
  empty: {
    title: 'Aucun arbre pour l’instant',
    message: 'Un arbre regroupe les animaux d’une lignée ou d’une espèce, avec tous leurs ancêtres.',
    action: 'Créer un arbre',
  },
  upgrade: {
    title: 'Plusieurs lignées ?',
    message: 'Avec Premium, chaque lignée ou espèce a son propre arbre.',
  },
  form: {
    title: 'Nouvel arbre',
    name: 'Nom de l’arbre',
    namePlaceholder: 'p. ex. Mon élevage',
    species: 'Quels animaux élevez-vous ?',
    moreSpecies: 'Autres',
  },
  delete: {
    label: 'Supprimer {{name}}',
    title: 'Supprimer l’arbre',
    warningTitle: 'Cette action est irréversible',
    warning_one:
      '{{count, number}} animal sera aussi supprimé, avec l’ensemble des photos, projets d’élevage et portées.',
    warning_other:
      'Ses {{count, number}} animaux seront aussi supprimés, avec l’ensemble des photos, projets d’élevage et portées.',
    warningWithoutAnimals:
      'Cet arbre ne contient aucun animal. Ses éventuels projets d’élevage et portées seront aussi supprimés.',
    instruction: 'Pour confirmer, saisissez « {{name}} ».',
  },
  edit: {
    label: 'Modifier {{name}}',
    title: 'Modifier l’arbre',
    defaults: 'Pour les nouveaux animaux',
    defaultsHint: 'Les animaux déjà dans cet arbre gardent leur espèce.',
  },
};
