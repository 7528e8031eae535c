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
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Une étiquette de ce nom existe déjà.',
};
