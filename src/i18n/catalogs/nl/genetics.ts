import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Te weinig bekend',
  coi: {
    animal: {
      title: 'Inteelt (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: te weinig bekend',
    },
    litter: {
      title: 'COI van het nest',
      value: 'COI nest {{coi}}',
      unknown: 'COI nest: te weinig bekend',
    },
  },
  completeness:
    '{{knownCount, number}} van {{totalCount, number}} voorouders bekend in {{generationCount, number}} generaties',
  bothSides: '{{name}} staat aan beide kanten',
  noCommonAncestor: 'Geen gemeenschappelijke voorouder bekend',
  trialPedigree: 'Proefafstamming',
  trialMating: 'Proefparing',
  planMating: 'Dekking plannen',
  plannedLitter: 'Gepland nest',
  detail: {
    title: 'Inteelt',
    caption: {
      animal: 'Inteeltcoëfficiënt (COI) over alle vastgelegde generaties',
      litter: 'Inteeltcoëfficiënt (COI) van het nest over alle vastgelegde generaties',
    },
    meaning: {
      below: 'Lager dan bij een paring van {{relatives}}.',
      equal: 'Even hoog als bij een paring van {{relatives}}.',
      above: 'Hoger dan bij een paring van {{relatives}}.',
      unrelated: 'Vader en moeder delen geen vastgelegde voorouder.',
      unknown:
        'Een getal zou geruststellen, maar niets zeggen. Leg beide ouders vast en aan elke kant minstens één grootouder.',
    },
    relatives: {
      secondCousins: 'achterneef en achternicht',
      firstCousins: 'volle neef en nicht',
      halfSiblings: 'halfbroer en halfzus',
      fullSiblings: 'volle broer en zus, of van ouder en nakomeling',
    },
    scale: {
      firstCousins: 'Neef en nicht',
      halfSiblings: 'Halfbroer en -zus',
      fullSiblings: 'Broer en zus',
    },
    explanation:
      'De COI is de kans dat beide kopieën van een gen van dezelfde kopie bij één voorouder komen. Hoe hoger, hoe groter het risico op erfelijke aandoeningen.',
    addAncestors: 'Voorouders toevoegen',
    commonAncestors: 'Gemeenschappelijke voorouders',
    share: '{{share}} van de COI',
    clubFigures: 'Cijfers die verenigingen noemen',
    clubFigure: 'COI over {{generationCount, number}} generaties',
    distinctAncestors:
      '{{distinctCount, number}} verschillende voorouders op {{knownCount, number}} ingevulde plaatsen',
    clubFootnote: 'Voorouders die pas in de 5e of 10e generatie voorkomen, gelden als niet verwant.',
    completeness: 'Volledigheid van de afstamming',
    knownByGeneration: 'Bekende voorouders per generatie',
    generationKnown: 'Generatie {{generation, number}}: {{share}} bekend',
    equivalentGenerations: 'Equivalente volledige generaties',
    ancestorCount: 'Verschillende vastgelegde voorouders',
    completenessFootnote: 'Onbekende voorouders kunnen inteelt verbergen, dus het echte cijfer kan hoger zijn.',
  },
  mates: {
    action: 'Partner zoeken',
    title: 'Partners voor {{name}}',
    best: {
      own: 'Minst verwant van je eigen dieren',
      external: 'Minst verwant',
    },
    group: {
      own: 'Je eigen dieren, op COI van het nest',
      external: 'Dieren van anderen, op COI van het nest',
      unknown: 'Te weinig bekend om te vergelijken',
    },
    shares: 'Verwant via {{name}}',
    noParents: 'Geen ouders vastgelegd',
    ancestor: 'Directe voorouder',
    descendant: 'Directe afstammeling',
    founderNotice: 'Van {{name}} zijn geen ouders vastgelegd, dus alleen afstammelingen zijn te vergelijken.',
    empty: {
      title: 'Nog geen mogelijke partners',
      message:
        'Voeg een levend dier van het andere geslacht en dezelfde diersoort toe. Het mag van iemand anders zijn.',
    },
    noMatches: {
      message: 'Geen partner past bij deze zoekopdracht en filters.',
      action: 'Alle partners tonen',
    },
    unknownSex: {
      title: 'Mannelijk of vrouwelijk?',
      message: 'Leg het geslacht van {{name}} vast om mogelijke partners te zien.',
    },
    anyAge: 'Elke leeftijd',
    ageLimit: 'Jonger dan {{yearCount, number}} jaar',
  },
  relation: {
    parent: {
      male: 'Vader',
      female: 'Moeder',
    },
    offspring: {
      male: 'Zoon',
      female: 'Dochter',
    },
    fullSibling: {
      male: 'Volle broer',
      female: 'Volle zus',
    },
    halfSibling: {
      male: 'Halfbroer',
      female: 'Halfzus',
    },
    grandparent: {
      male: 'Grootvader',
      female: 'Grootmoeder',
    },
    grandchild: {
      male: 'Kleinzoon',
      female: 'Kleindochter',
    },
    parentSibling: {
      male: 'Oom',
      female: 'Tante',
    },
    siblingOffspring: {
      male: 'Zoon van broer of zus',
      female: 'Dochter van broer of zus',
    },
    firstCousin: {
      male: 'Volle neef',
      female: 'Volle nicht',
    },
  },
  descendants: {
    title: 'Afstammelingen',
    action: 'Alle afstammelingen',
    count_one: '{{count, number}} afstammeling',
    count_other: '{{count, number}} afstammelingen',
    generationCount_one: '{{count, number}} generatie',
    generationCount_other: '{{count, number}} generaties',
    generation: 'Generatie {{generation, number}}',
    emptyTitle: 'Nog geen afstammelingen',
    emptyMessage: 'Leg een nest vast of kies {{name}} als ouder van een ander dier.',
  },
};
