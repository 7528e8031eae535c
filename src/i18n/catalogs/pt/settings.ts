import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  tier: {
    premium: {
      title: 'O Premium está ativo',
      message: 'Animais, árvores e planos de acasalamento ilimitados',
    },
    free: {
      title: 'Versão gratuita',
      message: '{{animalCount, number}} de {{limit, number}} animais. Mais com o Premium.',
    },
  },
  formatsTitle: 'Idioma e formatos',
  language: 'Idioma',
  dateFormat: {
    title: 'Formato de data',
    device: 'Igual ao deste celular',
    dayMonthYear: 'Dia, mês, ano',
    monthDayYear: 'Mês, dia, ano',
    yearMonthDay: 'Ano, mês, dia',
  },
  weightUnit: 'Unidade de peso',
  pedigreesTitle: 'Pedigrees e certificados',
  defaultGenerations: 'Gerações padrão',
  breederProfileHint: 'Seu nome e endereço nos certificados',
  about: {
    title: 'Sobre',
    version: 'Versão',
    privacy: 'Sem conta, sem anúncios e sem rastreamento.',
  },
  treeTitle: 'Árvore “{{name}}”',
};
