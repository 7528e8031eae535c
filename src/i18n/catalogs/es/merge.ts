import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Buscar duplicados',
    title: 'Posibles duplicados',
    hint: 'Un antepasado registrado dos veces oculta la consanguinidad.',
    reason: {
      registrationNo: 'Mismo número de registro',
      name: 'Mismo nombre',
      prefixedName: 'Nombre parecido',
    },
    compare: 'Comparar',
    emptyTitle: 'No hay duplicados',
    emptyMessage: 'Si conoces alguno, abre el animal y elige «Fusionar con un duplicado».',
  },
  menuAction: 'Fusionar con un duplicado',
  pickerTitle: 'Elige el duplicado',
  title: 'Fusionar',
  submit: 'Fusionar en un solo animal',
  offspringCount_one: '{{count, number}} cría',
  offspringCount_other: '{{count, number}} crías',
  conflicts: 'Elige qué conservar',
  conflictsHint: 'El otro valor se guarda en las notas.',
  agreements: 'Sin conflicto',
  carriedOver: 'Se conservan las crías, fotos, etiquetas, notas, planes y camadas de ambos.',
  confirmTitle: '¿Fusionar estas dos fichas?',
  noteHeading: 'De un duplicado fusionado el {{mergeDate, date}}:',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible: '{{firstName}} y {{secondName}} deben ser dos animales de la misma especie y del mismo árbol.',
  mergeAncestor: '{{firstName}} y {{secondName}} no pueden ser el mismo animal: uno desciende del otro.',
  mergeMates: '{{firstName}} y {{secondName}} no pueden ser el mismo animal: constan como pareja de cría.',
};
