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
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Ya existe una etiqueta con este nombre.',
};
