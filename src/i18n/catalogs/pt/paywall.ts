import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'Espaço para toda a linhagem',
  allAnimalsUsed: 'Você atingiu o limite gratuito de {{limit, number}} animais.',
  limit: {
    animals: 'A versão gratuita permite {{limit, number}} animais.',
    trees: 'A versão gratuita permite {{limit, number}} árvore.',
    activePlans: 'A versão gratuita acompanha {{limit, number}} plano de acasalamento por vez.',
    journalNotes: 'As notas do diário ficam bloqueadas na versão gratuita.',
  },
  subtitle: 'O Premium remove os limites.',
  benefit: {
    animals: {
      title: 'Animais ilimitados',
      description: 'Cada ninhada e cada ancestral',
    },
    trees: {
      title: 'Várias árvores',
      description: 'Uma para cada linhagem ou espécie',
    },
    journal: {
      title: 'Diário de criação completo',
      description: 'Planos sem limite, com notas',
    },
  },
  ownership: 'Seus registros são seus, com ou sem o Premium.',
  buy: 'Comprar o Premium',
  restore: 'Restaurar compras',
  active: {
    title: 'O Premium é seu',
    message: 'Agradecemos. Não há mais limites.',
    continue: 'Continuar',
  },
  result: {
    pending: {
      title: 'Pagamento pendente',
      message: 'O Premium será ativado assim que o banco confirmar o pagamento. Não é preciso pagar de novo.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'Nada mudou. Você pode comprar o Premium quando quiser.',
    },
    refused: {
      title: 'Pagamento recusado',
      message: 'Confira seus dados ou tente outra forma de pagamento.',
    },
    refunded: {
      title: 'Esta compra foi reembolsada',
      message: 'Os limites gratuitos voltam a valer. Você ainda pode ver e editar todos os seus registros.',
    },
    notFound: {
      title: 'Nenhuma compra encontrada',
      message: 'Comprou o Premium em outro celular ou antes de reinstalar? Use seu código de recuperação.',
    },
    unreachable: {
      title: 'Loja indisponível, tente mais tarde',
      message: 'Comprar e restaurar exigem conexão. Todo o resto funciona offline.',
    },
  },
  terms: 'Pague uma vez, no navegador. Sem assinatura.',
  recoveryCode: {
    label: 'Código de recuperação',
    explanation: 'Guarde-o em local seguro. Ele restaura o Premium em um celular novo e não fica nos seus backups.',
    copy: 'Copiar código',
    copied: 'Copiado',
    enter: 'Digitar o código',
    title: 'Que bom ter você de volta',
    instructions:
      'Digite o código que você recebeu ao comprar o Premium. Ele também está nos ajustes do app no outro celular.',
    restore: 'Restaurar Premium',
  },
  aboveAnimalLimit: 'Você mantém seus {{animalCount, number}} animais. Para adicionar mais, é preciso o Premium.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Confira o código. Ele tem 16 letras e números.',
  recoveryCodeUnknown: 'Nenhuma compra tem este código. Confira a digitação.',
  purchaseRefunded: 'Esta compra foi reembolsada.',
  purchasePending: 'O pagamento ainda está pendente. Tente de novo quando for concluído.',
  storeUnreachable: 'Loja indisponível, tente mais tarde',
};
