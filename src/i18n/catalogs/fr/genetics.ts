import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Données insuffisantes',
  coi: {
    animal: {
      title: 'Consanguinité (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI : données insuffisantes',
    },
    litter: {
      title: 'COI de la portée',
      value: 'COI de la portée {{coi}}',
      unknown: 'COI de la portée : données insuffisantes',
    },
  },
  completeness:
    'Ancêtres connus sur {{generationCount, number}} générations : {{knownCount, number}} sur {{totalCount, number}}',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
