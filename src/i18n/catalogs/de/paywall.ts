import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'Platz für die ganze Zuchtlinie',
  allAnimalsUsed: 'Alle {{limit, number}} Gratis-Tiere sind angelegt.',
  limit: {
    animals: 'Die Gratisversion erlaubt {{limit, number}} Tiere.',
    trees: 'Die Gratisversion erlaubt {{limit, number}} Stammbaum.',
    activePlans: 'Die Gratisversion erlaubt {{limit, number}} aktiven Zuchtplan.',
    journalNotes: 'Notizen im Zuchttagebuch sind in der Gratisversion gesperrt.',
  },
  subtitle: 'Premium hebt die Grenzen auf.',
  benefit: {
    animals: {
      title: 'Unbegrenzt viele Tiere',
      description: 'Jeder Wurf und jeder Ahne',
    },
    trees: {
      title: 'Mehrere Stammbäume',
      description: 'Einer für jede Linie oder Tierart',
    },
    journal: {
      title: 'Das ganze Zuchttagebuch',
      description: 'Beliebig viele Pläne, mit Notizen',
    },
  },
  ownership: 'Deine Daten bleiben deine, mit oder ohne Premium.',
  buy: 'Premium kaufen',
  restore: 'Käufe wiederherstellen',
  active: {
    title: 'Premium ist aktiv',
    message: 'Danke! Alle Grenzen sind aufgehoben.',
    continue: 'Weiter',
  },
  result: {
    pending: {
      title: 'Zahlung ausstehend',
      message:
        'Premium startet von selbst, sobald deine Bank die Zahlung bestätigt. Du musst nicht noch einmal zahlen.',
    },
    cancelled: {
      title: 'Kauf abgebrochen',
      message: 'Es hat sich nichts geändert. Du kannst Premium jederzeit kaufen.',
    },
    refused: {
      title: 'Zahlung abgelehnt',
      message: 'Prüfe deine Zahlungsdaten oder wähle eine andere Zahlungsart.',
    },
    refunded: {
      title: 'Dieser Kauf wurde erstattet',
      message: 'Es gelten wieder die Grenzen der Gratisversion. Du kannst weiterhin alle Daten ansehen und bearbeiten.',
    },
    notFound: {
      title: 'Kein Kauf gefunden',
      message:
        'Premium auf einem anderen Handy oder vor einer Neuinstallation gekauft? Dein Premium-Code holt es zurück.',
    },
    unreachable: {
      title: 'Store nicht erreichbar, versuche es später',
      message: 'Kaufen und Wiederherstellen brauchen Internet. Alles andere funktioniert offline.',
    },
  },
  terms: 'Einmal im Browser zahlen. Kein Abo.',
  recoveryCode: {
    label: 'Premium-Code',
    explanation:
      'Bewahre ihn sicher auf. Du brauchst ihn für Premium auf einem neuen Handy, und er steht nicht in deinen Backups.',
    copy: 'Code kopieren',
    copied: 'Kopiert',
    enter: 'Code eingeben',
    title: 'Willkommen zurück',
    instructions:
      'Gib den Code ein, den du beim Kauf von Premium erhalten hast. Er steht auch in den Einstellungen auf deinem anderen Handy.',
    restore: 'Premium wiederherstellen',
  },
  aboveAnimalLimit: 'Alle {{animalCount, number}} Tiere bleiben erhalten. Für weitere brauchst du Premium.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Prüfe den Code. Er hat 16 Buchstaben und Ziffern.',
  recoveryCodeUnknown: 'Zu diesem Code gibt es keinen Kauf. Prüfe ihn auf Tippfehler.',
  purchaseRefunded: 'Dieser Kauf wurde erstattet.',
  purchasePending: 'Die Zahlung steht noch aus. Versuche es erneut, sobald sie eingegangen ist.',
  storeUnreachable: 'Store nicht erreichbar, versuche es später',
};
