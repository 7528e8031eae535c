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
      description: 'Jeder Wurf und jeder Vorfahre',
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
      message: 'Sobald sie abgeschlossen ist, tippe auf „Käufe wiederherstellen“. Du musst nicht erneut zahlen.',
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
      message: 'Falls du gerade bezahlt hast, versuche es in ein paar Minuten erneut.',
    },
    unreachable: {
      title: 'Store nicht erreichbar, versuche es später',
      message: 'Kaufen und Wiederherstellen brauchen Internet. Alles andere funktioniert offline.',
    },
  },
};
