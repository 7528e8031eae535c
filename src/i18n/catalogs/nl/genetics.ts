import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Te weinig bekend',
  coi: {
    animal: {
      title: 'Inteelt (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: te weinig bekend',
    },
    litter: {
      title: 'COI van het nest',
      value: 'COI nest {{coi}}',
      unknown: 'COI nest: te weinig bekend',
    },
  },
  completeness:
    '{{knownCount, number}} van {{totalCount, number}} voorouders bekend in {{generationCount, number}} generaties',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
