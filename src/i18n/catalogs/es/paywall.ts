import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'Espacio para todo el linaje',
  allAnimalsUsed: 'Has llegado al límite gratuito de {{limit, number}} animales.',
  limit: {
    animals: 'La versión gratuita permite {{limit, number}} animales.',
    trees: 'La versión gratuita permite {{limit, number}} árbol.',
    activePlans: 'La versión gratuita permite {{limit, number}} plan de cría a la vez.',
    journalNotes: 'Las notas del diario están bloqueadas en la versión gratuita.',
  },
  subtitle: 'Premium elimina los límites.',
  benefit: {
    animals: {
      title: 'Animales ilimitados',
      description: 'Cada camada y cada antepasado',
    },
    trees: {
      title: 'Varios árboles',
      description: 'Uno por cada línea o especie',
    },
    journal: {
      title: 'Diario de cría completo',
      description: 'Planes sin límite, con notas',
    },
  },
  ownership: 'Tus registros son tuyos, con o sin Premium.',
  buy: 'Comprar Premium',
  restore: 'Restaurar compras',
  active: {
    title: 'Ya tienes Premium',
    message: 'Gracias. Ya no hay límites.',
    continue: 'Continuar',
  },
  result: {
    pending: {
      title: 'Pago pendiente',
      message: 'Premium se activará en cuanto tu banco confirme el pago. No hace falta pagar de nuevo.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No ha cambiado nada. Puedes comprar Premium cuando quieras.',
    },
    refused: {
      title: 'Pago rechazado',
      message: 'Revisa tus datos o prueba otro método de pago.',
    },
    refunded: {
      title: 'Esta compra se reembolsó',
      message: 'Vuelven a aplicarse los límites gratuitos. Puedes seguir viendo y editando todos tus registros.',
    },
    notFound: {
      title: 'No se ha encontrado ninguna compra',
      message: '¿Compraste Premium en otro teléfono o antes de reinstalar? Recupéralo con tu código de recuperación.',
    },
    unreachable: {
      title: 'Tienda no disponible, inténtalo más tarde',
      message: 'Para comprar y restaurar hace falta conexión. Todo lo demás funciona sin ella.',
    },
  },
  terms: 'Un solo pago, en el navegador. Sin suscripción.',
  recoveryCode: {
    label: 'Código de recuperación',
    explanation:
      'Guárdalo en un lugar seguro. Lo necesitas para restaurar Premium en otro teléfono y no está en tus copias de seguridad.',
    copy: 'Copiar código',
    copied: 'Copiado',
    enter: 'Introducir el código',
    title: 'Hola de nuevo',
    instructions:
      'Introduce el código que recibiste al comprar Premium. También está en los ajustes de la app en tu otro teléfono.',
    restore: 'Restaurar Premium',
  },
  aboveAnimalLimit: 'Conservas tus {{animalCount, number}} animales. Para añadir más necesitas Premium.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Revisa el código. Tiene 16 letras y cifras.',
  recoveryCodeUnknown: 'Ninguna compra tiene este código. Comprueba que esté bien escrito.',
  purchaseRefunded: 'Esta compra se reembolsó.',
  purchasePending: 'El pago sigue pendiente. Inténtalo de nuevo cuando se complete.',
  storeUnreachable: 'Tienda no disponible, inténtalo más tarde',
};
