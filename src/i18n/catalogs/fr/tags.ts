import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Étiquettes',
  newTitle: 'Nouvelle étiquette',
  editTitle: 'Modifier l’étiquette',
  name: 'Nom de l’étiquette',
  namePlaceholder: 'p. ex. Exposition',
  color: 'Couleur',
  colors: {
    green: 'Vert',
    gold: 'Or',
    blue: 'Bleu',
    purple: 'Violet',
    red: 'Rouge',
    teal: 'Turquoise',
    orange: 'Orange',
    pink: 'Rose',
    brown: 'Marron',
    grey: 'Gris',
  },
  settingsHint: 'Regroupez vos animaux à votre façon',
  emptyTitle: 'Aucune étiquette pour l’instant',
  emptyMessage: 'Étiquetez vos animaux d’exposition, une lignée ou un bâtiment, puis filtrez la liste.',
  unused: 'Pas encore utilisée',
  deletion: {
    action: 'Supprimer l’étiquette',
    title: 'Supprimer « {{name}} » ?',
    animals_one: 'L’étiquette sera retirée de {{count, number}} animal.',
    animals_other: 'L’étiquette sera retirée de {{count, number}} animaux.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Une étiquette de ce nom existe déjà.',
};
