import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Pedigree {{name, withDe}}',
  generations: 'Générations',
  knownCount: 'Connus : {{knownCount, number}} sur {{totalCount, number}}',
  emptyHint: 'Un pedigree à recopier ? Touchez + et saisissez les noms.',
  fit: 'Ajuster à l’écran',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Apparaît {{occurrenceCount, number}} fois dans ce pedigree',
    addHint: 'Ajoute cet ancêtre',
    continue: 'Continuer le pedigree depuis {{name}}',
  },
  relation: {
    parent: {
      sire: 'père',
      dam: 'mère',
    },
    through: {
      sire: '{{relation}} du père',
      dam: '{{relation}} de la mère',
    },
  },
  ancestor: {
    title: {
      sire: 'Père {{name, withDe}}',
      dam: 'Mère {{name, withDe}}',
    },
    suggestions: 'Déjà dans cet arbre',
    saveAndNext: 'Enregistrer et continuer',
    skip: 'Passer',
  },
};
