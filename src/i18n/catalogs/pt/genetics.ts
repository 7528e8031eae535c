import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Faltam dados',
  coi: {
    animal: {
      title: 'Consanguinidade (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: faltam dados',
    },
    litter: {
      title: 'COI da ninhada',
      value: 'COI da ninhada {{coi}}',
      unknown: 'COI da ninhada: faltam dados',
    },
  },
  completeness:
    '{{knownCount, number}} de {{totalCount, number}} ancestrais conhecidos em {{generationCount, number}} gerações',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
