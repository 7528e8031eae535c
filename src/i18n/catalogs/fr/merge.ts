import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Chercher les doublons',
    title: 'Doublons possibles',
    hint: 'Un ancêtre saisi deux fois masque la consanguinité.',
    reason: {
      registrationNo: 'Même numéro d’inscription',
      name: 'Même nom',
      prefixedName: 'Nom proche',
    },
    compare: 'Comparer',
    emptyTitle: 'Aucun doublon trouvé',
    emptyMessage: 'Si vous en connaissez un, ouvrez l’animal et choisissez « Fusionner avec un doublon ».',
  },
  menuAction: 'Fusionner avec un doublon',
  pickerTitle: 'Choisir le doublon',
  title: 'Fusionner',
  submit: 'Fusionner en un seul animal',
  offspringCount_one: '{{count, number}} descendant',
  offspringCount_other: '{{count, number}} descendants',
  conflicts: 'Choisissez quoi garder',
  conflictsHint: 'L’autre valeur est copiée dans les notes.',
  agreements: 'Sans conflit',
  carriedOver: 'Les descendants, photos, étiquettes, notes, projets et portées des deux sont conservés.',
  confirmTitle: 'Fusionner ces deux fiches ?',
  noteHeading: 'D’un doublon fusionné le {{mergeDate, date}} :',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible: '{{firstName}} et {{secondName}} doivent être deux animaux de la même espèce dans le même arbre.',
  mergeAncestor: '{{firstName}} et {{secondName}} ne peuvent pas être le même animal : l’un descend de l’autre.',
  mergeMates:
    '{{firstName}} et {{secondName}} ne peuvent pas être le même animal : ils forment un couple reproducteur.',
};
