import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'Premium è attivo',
      message: 'Animali, alberi e piani di accoppiamento illimitati',
    },
    free: {
      title: 'Versione gratuita',
      message: 'Animali: {{animalCount, number}} su {{limit, number}}. Di più con Premium.',
    },
  },
  formatsTitle: 'Lingua e formati',
  language: 'Lingua',
  dateFormat: {
    title: 'Formato della data',
    device: 'Come su questo telefono',
    dayMonthYear: 'Giorno, mese, anno',
    monthDayYear: 'Mese, giorno, anno',
    yearMonthDay: 'Anno, mese, giorno',
  },
  weightUnit: 'Unità di peso',
  pedigreesTitle: 'Pedigree e certificati',
  defaultGenerations: 'Generazioni predefinite',
  breederProfileHint: 'Il tuo nome e indirizzo sui certificati',
  about: {
    title: 'Informazioni',
    version: 'Versione',
    privacy: 'Nessun account, nessuna pubblicità, nessun tracciamento.',
  },
  treeTitle: 'Albero «{{name}}»',
};
