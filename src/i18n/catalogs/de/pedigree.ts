import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Ahnentafel von {{name}}',
  generations: 'Generationen',
  knownCount: '{{knownCount, number}} von {{totalCount, number}} bekannt',
  emptyHint: 'Ahnentafel abschreiben? Tippe auf + und gib die Namen ein.',
  fit: 'Ganze Ahnentafel zeigen',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Kommt {{occurrenceCount, number}}-mal in dieser Ahnentafel vor',
    addHint: 'Fügt diesen Ahnen hinzu',
    continue: 'Ahnentafel ab {{name}} fortsetzen',
  },
  relation: {
    parent: {
      sire: 'Vater',
      dam: 'Mutter',
    },
    through: {
      sire: '{{relation}} des Vaters',
      dam: '{{relation}} der Mutter',
    },
  },
  ancestor: {
    title: {
      sire: 'Vater von {{name}}',
      dam: 'Mutter von {{name}}',
    },
    suggestions: 'Schon in diesem Stammbaum',
    saveAndNext: 'Speichern und weiter',
    skip: 'Auslassen',
  },
};
