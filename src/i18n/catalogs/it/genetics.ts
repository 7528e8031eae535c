import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Dati insufficienti',
  coi: {
    animal: {
      title: 'Consanguineità (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: dati insufficienti',
    },
    litter: {
      title: 'COI della cucciolata',
      value: 'COI della cucciolata {{coi}}',
      unknown: 'COI della cucciolata: dati insufficienti',
    },
  },
  completeness:
    '{{knownCount, number}} su {{totalCount, number}} antenati noti in {{generationCount, number}} generazioni',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
