import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'Ruimte voor de hele bloedlijn',
  allAnimalsUsed: 'Je hebt de gratis limiet van {{limit, number}} dieren bereikt.',
  limit: {
    animals: 'De gratis versie heeft plaats voor {{limit, number}} dieren.',
    trees: 'De gratis versie heeft plaats voor {{limit, number}} stamboom.',
    activePlans: 'De gratis versie volgt {{limit, number}} fokplan tegelijk.',
    journalNotes: 'Dagboeknotities zijn vergrendeld in de gratis versie.',
  },
  subtitle: 'Premium heft de limieten op.',
  benefit: {
    animals: {
      title: 'Onbeperkt dieren',
      description: 'Elk nest en elke voorouder',
    },
    trees: {
      title: 'Meerdere stambomen',
      description: 'Eén voor elke lijn of diersoort',
    },
    journal: {
      title: 'Volledig fokdagboek',
      description: 'Onbeperkt plannen, met notities',
    },
  },
  ownership: 'Je gegevens blijven van jou, met of zonder Premium.',
  buy: 'Premium kopen',
  restore: 'Aankopen herstellen',
  active: {
    title: 'Premium is actief',
    message: 'Bedankt. Alle limieten zijn opgeheven.',
    continue: 'Doorgaan',
  },
  result: {
    pending: {
      title: 'Betaling in behandeling',
      message: 'Tik op ‘Aankopen herstellen’ zodra de betaling is verwerkt. Je hoeft niet opnieuw te betalen.',
    },
    cancelled: {
      title: 'Aankoop geannuleerd',
      message: 'Er is niets veranderd. Je kunt Premium altijd nog kopen.',
    },
    refused: {
      title: 'Betaling geweigerd',
      message: 'Controleer je betaalgegevens of probeer een andere betaalmethode.',
    },
    refunded: {
      title: 'Deze aankoop is terugbetaald',
      message: 'De gratis limieten gelden weer. Je kunt al je gegevens blijven bekijken en bewerken.',
    },
    notFound: {
      title: 'Geen aankoop gevonden',
      message: 'Heb je net betaald? Probeer het dan over een paar minuten opnieuw.',
    },
    unreachable: {
      title: 'Winkel onbereikbaar, probeer het later',
      message: 'Voor kopen en herstellen is internet nodig. Al het andere werkt offline.',
    },
  },
};
