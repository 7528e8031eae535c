import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Adicionar',
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  done: 'Concluído',
  edit: 'Editar',
  ok: 'OK',
  retry: 'Tentar de novo',
  save: 'Salvar',
  search: 'Buscar',
  clearSearch: 'Limpar busca',
  noMatches: 'Nenhum resultado',
  unknown: 'Desconhecido',
  tabs: {
    animals: 'Animais',
    breeding: 'Criação',
    trees: 'Árvores',
    settings: 'Ajustes',
  },
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você digitou não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
  error: {
    title: 'Algo deu errado',
    message: 'Seus registros salvos estão seguros. Tente de novo ou reabra o app.',
    actionTitle: 'Não foi possível concluir',
    loadTitle: 'Não foi possível carregar',
    details: 'Detalhes técnicos',
  },
  startupFailure: {
    title: 'Não foi possível abrir seus registros',
    message:
      'Nada foi excluído. Verifique se há espaço livre no celular e tente de novo. Não desinstale o app: isso apagaria seus registros.',
  },
  notFound: {
    title: 'Esta página não existe',
    message: 'O link pode estar desatualizado.',
    action: 'Ir para seus animais',
  },
  date: {
    dayHint: 'DD',
    monthHint: 'MM',
    yearHint: 'AAAA',
    openCalendar: '{{label}}: escolher no calendário',
  },
  age: {
    days_one: '{{count, number}} dia',
    days_other: '{{count, number}} dias',
    weeks_one: '{{count, number}} semana',
    weeks_other: '{{count, number}} semanas',
    months_one: '{{count, number}} mês',
    months_other: '{{count, number}} meses',
    years_one: '{{count, number}} ano',
    years_other: '{{count, number}} anos',
    approximate: 'cerca de {{age}}',
  },
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Preencha este campo.',
  invalidValue: 'Este valor não é válido.',
  invalidDate: 'Digite uma data como {{dateHint}}.',
  incompleteDate: 'Digite o dia, o mês e o ano.',
  dateInFuture: 'Esta data não pode estar no futuro.',
  tooLong: 'Use no máximo {{maxLength, number}} caracteres.',
  outOfRange: 'Digite um número inteiro de {{minimum, number}} a {{maximum, number}}.',
  recordNotFound: 'Este registro foi excluído.',
  storageFull: 'O armazenamento está cheio e nada foi salvo. Libere espaço e tente de novo.',
  printTimeout: 'A criação do PDF demorou demais. Feche outros apps e tente de novo.',
  databaseTooNew: 'Seus registros foram salvos por uma versão mais nova do app. Atualize o app para abri-los.',
  limitReached: 'Isso requer o Premium.',
};
