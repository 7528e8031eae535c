import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Afstamming van {{name}}',
  generations: 'Generaties',
  knownCount: '{{knownCount, number}} van {{totalCount, number}} bekend',
  emptyHint: 'Afstamming overtypen? Tik op + en typ de namen.',
  fit: 'Passend maken',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Komt {{occurrenceCount, number}} keer voor in deze afstamming',
    addHint: 'Voegt deze voorouder toe',
    continue: 'Afstamming voortzetten vanaf {{name}}',
  },
  relation: {
    parent: {
      sire: 'vader',
      dam: 'moeder',
    },
    through: {
      sire: '{{relation}} van de vader',
      dam: '{{relation}} van de moeder',
    },
  },
  ancestor: {
    title: {
      sire: 'Vader van {{name}}',
      dam: 'Moeder van {{name}}',
    },
    suggestions: 'Al in deze stamboom',
    saveAndNext: 'Opslaan en volgende',
    skip: 'Overslaan',
  },
};
