import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Etiquetas',
  newTitle: 'Nueva etiqueta',
  editTitle: 'Editar etiqueta',
  name: 'Nombre de la etiqueta',
  namePlaceholder: 'p. ej., Exposición',
  color: 'Color',
  colors: {
    green: 'Verde',
    gold: 'Dorado',
    blue: 'Azul',
    purple: 'Morado',
    red: 'Rojo',
    teal: 'Turquesa',
    orange: 'Naranja',
    pink: 'Rosa',
    brown: 'Marrón',
    grey: 'Gris',
  },
  settingsHint: 'Agrupa los animales a tu manera',
  emptyTitle: 'Aún no hay etiquetas',
  emptyMessage: 'Etiqueta tus animales de exposición, una línea o un establo, y filtra la lista.',
  unused: 'Aún sin usar',
  deletion: {
    action: 'Eliminar etiqueta',
    title: '¿Eliminar «{{name}}»?',
    animals_one: 'La etiqueta se quitará de {{count, number}} animal.',
    animals_other: 'La etiqueta se quitará de {{count, number}} animales.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Ya existe una etiqueta con este nombre.',
};
