import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Zu wenig bekannt',
  coi: {
    animal: {
      title: 'Inzucht (IK)',
      value: 'IK {{coi}}',
      unknown: 'IK: zu wenig bekannt',
    },
    litter: {
      title: 'IK des Wurfs',
      value: 'Wurf-IK {{coi}}',
      unknown: 'Wurf-IK: zu wenig bekannt',
    },
  },
  completeness:
    '{{knownCount, number}} von {{totalCount, number}} Ahnen in {{generationCount, number}} Generationen bekannt',
};

export const geneticsFailures: typeof english.geneticsFailures = {};
