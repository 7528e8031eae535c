import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Pedigrí de {{name}}',
  generations: 'Generaciones',
  knownCount: 'Conocidos: {{knownCount, number}} de {{totalCount, number}}',
  emptyHint: '¿Copias un pedigrí en papel? Toca + y escribe los nombres.',
  fit: 'Ajustar a la pantalla',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Aparece {{occurrenceCount, number}} veces en este pedigrí',
    addHint: 'Añade este antepasado',
    continue: 'Continuar el pedigrí desde {{name}}',
  },
  relation: {
    parent: {
      sire: 'padre',
      dam: 'madre',
    },
    through: {
      sire: '{{relation}} del padre',
      dam: '{{relation}} de la madre',
    },
  },
  ancestor: {
    title: {
      sire: 'Padre de {{name}}',
      dam: 'Madre de {{name}}',
    },
    suggestions: 'Ya en este árbol',
    saveAndNext: 'Guardar y seguir',
    skip: 'Omitir',
  },
};
