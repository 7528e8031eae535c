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
  settingsHint: 'Raggruppa gli animali a modo tuo',
  emptyTitle: 'Ancora nessuna etichetta',
  emptyMessage: 'Etichetta gli animali da esposizione, una linea o una stalla, poi filtra l’elenco.',
  unused: 'Non ancora usata',
  deletion: {
    action: 'Elimina etichetta',
    title: 'Eliminare «{{name}}»?',
    animals_one: 'L’etichetta verrà rimossa da {{count, number}} animale.',
    animals_other: 'L’etichetta verrà rimossa da {{count, number}} animali.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Esiste già un’etichetta con questo nome.',
};
