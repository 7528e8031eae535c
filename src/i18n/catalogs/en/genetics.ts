export const genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Too little known',
  coi: {
    animal: {
      title: 'Inbreeding (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: too little known',
    },
    litter: {
      title: 'Litter COI',
      value: 'Litter COI {{coi}}',
      unknown: 'Litter COI: too little known',
    },
  },
  completeness:
    '{{knownCount, number}} of {{totalCount, number}} ancestors known in {{generationCount, number}} generations',
};

export const geneticsFailures = {};
