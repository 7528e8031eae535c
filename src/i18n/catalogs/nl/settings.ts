import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  premium: {
    activeTitle: 'Premium is actief',
    activeMessage: 'Onbeperkt dieren, stambomen en fokplannen',
    freeTitle: 'Gratis versie',
    freeMessage: '{{animalCount, number}} van {{limit, number}} dieren. Meer met Premium.',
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
  pedigreesTitle: 'Afstamming en certificaten',
  defaultGenerations: 'Standaard aantal generaties',
  breederProfile: 'Fokkersprofiel',
  breederProfileHint: 'Je naam en adres op certificaten',
  about: {
    title: 'Over de app',
    version: 'Versie',
    privacy: 'Geen account, geen advertenties en geen tracking.',
  },
};
