import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  premium: {
    activeTitle: 'Premium ist aktiv',
    activeMessage: 'Unbegrenzt viele Tiere, Stammbäume und Zuchtpläne',
    freeTitle: 'Gratisversion',
    freeMessage: '{{animalCount, number}} von {{limit, number}} Tieren. Mehr mit Premium.',
  },
  formatsTitle: 'Sprache und Formate',
  language: 'Sprache',
  dateFormat: {
    title: 'Datumsformat',
    device: 'Wie auf diesem Handy',
    dayMonthYear: 'Tag, Monat, Jahr',
    monthDayYear: 'Monat, Tag, Jahr',
    yearMonthDay: 'Jahr, Monat, Tag',
  },
  weightUnit: 'Gewichtseinheit',
  pedigreesTitle: 'Ahnentafeln und Zertifikate',
  defaultGenerations: 'Generationen (Standard)',
  breederProfile: 'Züchterprofil',
  breederProfileHint: 'Dein Name und deine Adresse auf Zertifikaten',
  about: {
    title: 'Über die App',
    version: 'Version',
    privacy: 'Kein Konto, keine Werbung, kein Tracking.',
  },
};
