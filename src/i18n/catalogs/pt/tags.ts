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
  settingsHint: 'Agrupe os animais do seu jeito',
  emptyTitle: 'Nenhuma etiqueta ainda',
  emptyMessage: 'Marque seus animais de exposição, uma linhagem ou um galpão e filtre a lista.',
  unused: 'Ainda não usada',
  deletion: {
    action: 'Excluir etiqueta',
    title: 'Excluir “{{name}}”?',
    animals_one: 'A etiqueta será removida de {{count, number}} animal.',
    animals_other: 'A etiqueta será removida de {{count, number}} animais.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Já existe uma etiqueta com este nome.',
};
