import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Pedigree di {{name}}',
  generations: 'Generazioni',
  knownCount: 'Noti: {{knownCount, number}} su {{totalCount, number}}',
  emptyHint: 'Copi un pedigree cartaceo? Tocca + e scrivi i nomi.',
  fit: 'Adatta allo schermo',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Compare {{occurrenceCount, number}} volte in questo pedigree',
    addHint: 'Aggiunge questo antenato',
    continue: 'Continua il pedigree da {{name}}',
  },
  relation: {
    parent: {
      sire: 'padre',
      dam: 'madre',
    },
    through: {
      sire: '{{relation}} del padre',
      dam: '{{relation}} della madre',
    },
  },
  ancestor: {
    title: {
      sire: 'Padre di {{name}}',
      dam: 'Madre di {{name}}',
    },
    suggestions: 'Già in questo albero',
    saveAndNext: 'Salva e continua',
    skip: 'Salta',
  },
};
