import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'Premium est activé',
      message: 'Animaux, arbres et projets d’élevage illimités',
    },
    free: {
      title: 'Version gratuite',
      message: 'Animaux : {{animalCount, number}} sur {{limit, number}}. Davantage avec Premium.',
    },
  },
  formatsTitle: 'Langue et formats',
  language: 'Langue',
  dateFormat: {
    title: 'Format de date',
    device: 'Comme ce téléphone',
    dayMonthYear: 'Jour, mois, année',
    monthDayYear: 'Mois, jour, année',
    yearMonthDay: 'Année, mois, jour',
  },
  weightUnit: 'Unité de poids',
  pedigreesTitle: 'Pedigrees et certificats',
  defaultGenerations: 'Générations par défaut',
  breederProfileHint: 'Vos nom et adresse sur les certificats',
  about: {
    title: 'À propos',
    version: 'Version',
    privacy: 'Sans compte, sans publicité et sans suivi.',
  },
  treeTitle: 'Arbre « {{name}} »',
};
