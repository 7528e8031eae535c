import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'Premium está activo',
      message: 'Animales, árboles y planes de cría ilimitados',
    },
    free: {
      title: 'Versión gratuita',
      message: '{{animalCount, number}} de {{limit, number}} animales. Más con Premium.',
    },
  },
  formatsTitle: 'Idioma y formatos',
  language: 'Idioma',
  dateFormat: {
    title: 'Formato de fecha',
    device: 'Como en este teléfono',
    dayMonthYear: 'Día, mes, año',
    monthDayYear: 'Mes, día, año',
    yearMonthDay: 'Año, mes, día',
  },
  weightUnit: 'Unidad de peso',
  pedigreesTitle: 'Pedigríes y certificados',
  defaultGenerations: 'Generaciones por defecto',
  breederProfileHint: 'Tu nombre y dirección en los certificados',
  about: {
    title: 'Acerca de',
    version: 'Versión',
    privacy: 'Sin cuenta, sin anuncios y sin seguimiento.',
  },
  treeTitle: 'Árbol «{{name}}»',
};
