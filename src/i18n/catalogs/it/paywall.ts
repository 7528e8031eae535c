import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'Spazio per tutta la linea di sangue',
  allAnimalsUsed: 'Hai raggiunto il limite gratuito di {{limit, number}} animali.',
  limit: {
    animals: 'La versione gratuita consente {{limit, number}} animali.',
    trees: 'La versione gratuita consente {{limit, number}} albero.',
    activePlans: 'La versione gratuita segue {{limit, number}} piano di accoppiamento alla volta.',
    journalNotes: 'Le note del diario sono bloccate nella versione gratuita.',
  },
  subtitle: 'Premium elimina i limiti.',
  benefit: {
    animals: {
      title: 'Animali illimitati',
      description: 'Ogni cucciolata e ogni antenato',
    },
    trees: {
      title: 'Più alberi',
      description: 'Uno per ogni linea o specie',
    },
    journal: {
      title: 'Diario di allevamento completo',
      description: 'Piani senza limiti, con note',
    },
  },
  ownership: 'I tuoi dati restano tuoi, con o senza Premium.',
  buy: 'Acquista Premium',
  restore: 'Ripristina acquisti',
  active: {
    title: 'Premium è attivo',
    message: 'Grazie. Non ci sono più limiti.',
    continue: 'Continua',
  },
  result: {
    pending: {
      title: 'Pagamento in sospeso',
      message: 'Premium si attiverà appena la banca confermerà il pagamento. Non serve pagare di nuovo.',
    },
    cancelled: {
      title: 'Acquisto annullato',
      message: 'Non è cambiato nulla. Puoi acquistare Premium quando vuoi.',
    },
    refused: {
      title: 'Pagamento rifiutato',
      message: 'Controlla i tuoi dati o prova un altro metodo di pagamento.',
    },
    refunded: {
      title: 'Questo acquisto è stato rimborsato',
      message: 'Valgono di nuovo i limiti gratuiti. Puoi ancora consultare e modificare tutti i tuoi dati.',
    },
    notFound: {
      title: 'Nessun acquisto trovato',
      message:
        'Hai acquistato Premium su un altro telefono o prima di reinstallare? Ripristinalo con il codice di recupero.',
    },
    unreachable: {
      title: 'Store non raggiungibile, riprova più tardi',
      message: 'Per acquistare e ripristinare serve una connessione. Tutto il resto funziona offline.',
    },
  },
  terms: 'Paghi una volta, nel browser. Nessun abbonamento.',
  recoveryCode: {
    label: 'Codice di recupero',
    explanation:
      'Conservalo al sicuro. Serve per ripristinare Premium su un nuovo telefono e non è incluso nei backup.',
    copy: 'Copia il codice',
    copied: 'Copiato',
    enter: 'Inserisci il codice',
    title: 'Che bello rivederti',
    instructions:
      'Inserisci il codice ricevuto all’acquisto di Premium. Lo trovi anche nelle impostazioni dell’app sull’altro telefono.',
    restore: 'Ripristina Premium',
  },
  aboveAnimalLimit: 'I tuoi {{animalCount, number}} animali restano. Per aggiungerne altri serve Premium.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Controlla il codice. Ha 16 lettere e cifre.',
  recoveryCodeUnknown: 'Nessun acquisto ha questo codice. Controlla di averlo scritto bene.',
  purchaseRefunded: 'Questo acquisto è stato rimborsato.',
  purchasePending: 'Il pagamento è in sospeso. Riprova quando sarà completato.',
  storeUnreachable: 'Store non raggiungibile, riprova più tardi',
};
