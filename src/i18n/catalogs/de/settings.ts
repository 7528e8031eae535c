import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'Premium ist aktiv',
      message: 'Unbegrenzt viele Tiere, Stammbäume und Zuchtpläne',
    },
    free: {
      title: 'Gratisversion',
      message: '{{animalCount, number}} von {{limit, number}} Tieren. Mehr mit Premium.',
    },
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
  pedigreesTitle: 'Ahnentafeln',
  defaultGenerations: 'Generationen (Standard)',
  breederProfileHint: 'Name und Adresse auf der Ahnentafel',
  about: {
    title: 'Über die App',
    version: 'Version',
    privacy: 'Kein Konto, keine Werbung, kein Tracking.',
  },
  treeTitle: 'Stammbaum „{{name}}“',
};
