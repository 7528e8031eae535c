import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'Premium is actief',
      message: 'Onbeperkt dieren, stambomen en fokplannen',
    },
    free: {
      title: 'Gratis versie',
      message: '{{animalCount, number}} van {{limit, number}} dieren. Meer met Premium.',
    },
  },
  formatsTitle: 'Taal en notatie',
  language: 'Taal',
  dateFormat: {
    title: 'Datumnotatie',
    device: 'Zoals op deze telefoon',
    dayMonthYear: 'Dag, maand, jaar',
    monthDayYear: 'Maand, dag, jaar',
    yearMonthDay: 'Jaar, maand, dag',
  },
  weightUnit: 'Gewichtseenheid',
  pedigreesTitle: 'Afstamming',
  defaultGenerations: 'Standaard aantal generaties',
  breederProfileHint: 'Je naam en adres op het afstammingsbewijs',
  about: {
    title: 'Over de app',
    version: 'Versie',
    privacy: 'Geen account, geen advertenties en geen tracking.',
  },
  treeTitle: 'Stamboom ‘{{name}}’',
};
