import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Etichette',
  newTitle: 'Nuova etichetta',
  editTitle: 'Modifica etichetta',
  name: 'Nome dell’etichetta',
  namePlaceholder: 'es. Da esposizione',
  color: 'Colore',
  colors: {
    green: 'Verde',
    gold: 'Oro',
    blue: 'Blu',
    purple: 'Viola',
    red: 'Rosso',
    teal: 'Turchese',
    orange: 'Arancione',
    pink: 'Rosa',
    brown: 'Marrone',
    grey: 'Grigio',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Esiste già un’etichetta con questo nome.',
};
