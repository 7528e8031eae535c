import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Etiquetas',
  newTitle: 'Nova etiqueta',
  editTitle: 'Editar etiqueta',
  name: 'Nome da etiqueta',
  namePlaceholder: 'ex.: Exposição',
  color: 'Cor',
  colors: {
    green: 'Verde',
    gold: 'Dourado',
    blue: 'Azul',
    purple: 'Roxo',
    red: 'Vermelho',
    teal: 'Turquesa',
    orange: 'Laranja',
    pink: 'Rosa',
    brown: 'Marrom',
    grey: 'Cinza',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Já existe uma etiqueta com este nome.',
};
