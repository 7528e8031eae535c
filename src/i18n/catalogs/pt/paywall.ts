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
      message: 'Quando for concluído, toque em “Restaurar compras”. Não é preciso pagar de novo.',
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
      message: 'Se você acabou de pagar, tente de novo em alguns minutos.',
    },
    unreachable: {
      title: 'Loja indisponível, tente mais tarde',
      message: 'Comprar e restaurar exigem conexão. Todo o resto funciona offline.',
    },
  },
};
