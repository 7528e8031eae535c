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
      message: 'Premium start vanzelf zodra je bank de betaling bevestigt. Je hoeft niet opnieuw te betalen.',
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
      message:
        'Premium gekocht op een andere telefoon of vóór een herinstallatie? Met je herstelcode krijg je het terug.',
    },
    unreachable: {
      title: 'Winkel onbereikbaar, probeer het later',
      message: 'Voor kopen en herstellen is internet nodig. Al het andere werkt offline.',
    },
  },
  terms: 'Eenmalig betalen in je browser. Geen abonnement.',
  recoveryCode: {
    label: 'Herstelcode',
    explanation:
      'Bewaar hem goed. Je hebt hem nodig voor Premium op een nieuwe telefoon, en hij staat niet in je back-ups.',
    copy: 'Code kopiëren',
    copied: 'Gekopieerd',
    enter: 'Herstelcode invoeren',
    title: 'Welkom terug',
    instructions:
      'Voer de code in die je bij de aankoop van Premium kreeg. Hij staat ook bij Instellingen op je andere telefoon.',
    restore: 'Premium herstellen',
  },
  aboveAnimalLimit: 'Je houdt alle {{animalCount, number}} dieren. Voor meer heb je Premium nodig.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Controleer de code. Hij heeft 16 letters en cijfers.',
  recoveryCodeUnknown: 'Bij deze code hoort geen aankoop. Controleer op typefouten.',
  purchaseRefunded: 'Deze aankoop is terugbetaald.',
  purchasePending: 'De betaling is nog in behandeling. Probeer het opnieuw zodra die is verwerkt.',
  storeUnreachable: 'Winkel onbereikbaar, probeer het later',
};
