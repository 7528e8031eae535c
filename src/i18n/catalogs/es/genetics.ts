import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Faltan datos',
  coi: {
    animal: {
      title: 'Consanguinidad (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: faltan datos',
    },
    litter: {
      title: 'COI de la camada',
      value: 'COI de la camada {{coi}}',
      unknown: 'COI de la camada: faltan datos',
    },
  },
  completeness:
    '{{knownCount, number}} de {{totalCount, number}} ancestros conocidos en {{generationCount, number}} generaciones',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
