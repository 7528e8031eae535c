import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Dati insufficienti',
  coi: {
    animal: {
      title: 'Consanguineità (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: dati insufficienti',
    },
    litter: {
      title: 'COI della cucciolata',
      value: 'COI della cucciolata {{coi}}',
      unknown: 'COI della cucciolata: dati insufficienti',
    },
  },
  completeness:
    'Antenati noti in {{generationCount, number}} generazioni: {{knownCount, number}} su {{totalCount, number}}',
  bothSides: '{{name}} compare su entrambi i lati',
  noCommonAncestor: 'Nessun antenato comune noto',
  trialPedigree: 'Pedigree virtuale',
  trialMating: 'Accoppiamento virtuale',
  planMating: 'Pianifica la monta',
  plannedLitter: 'Cucciolata prevista',
  detail: {
    title: 'Consanguineità',
    caption: {
      animal: 'Coefficiente di consanguineità (COI), su tutte le generazioni registrate',
      litter: 'Coefficiente di consanguineità (COI) della cucciolata, su tutte le generazioni registrate',
    },
    meaning: {
      below: 'Meno di un accoppiamento tra {{relatives}}.',
      equal: 'Come un accoppiamento tra {{relatives}}.',
      above: 'Più di un accoppiamento tra {{relatives}}.',
      unrelated: 'Padre e madre non hanno antenati comuni registrati.',
      unknown: 'Un numero rassicurerebbe senza dire nulla. Registra entrambi i genitori e almeno un nonno per lato.',
    },
    relatives: {
      secondCousins: 'cugini di secondo grado',
      firstCousins: 'cugini di primo grado',
      halfSiblings: 'mezzi fratelli',
      fullSiblings: 'fratelli pieni, o tra genitore e figlio',
    },
    scale: {
      firstCousins: 'Cugini',
      halfSiblings: 'Mezzi fratelli',
      fullSiblings: 'Fratelli pieni',
    },
    explanation:
      'Il COI è la probabilità che le due copie di un gene derivino dalla stessa copia di un antenato. Più è alto, maggiore è il rischio di malattie ereditarie.',
    addAncestors: 'Aggiungi antenati',
    commonAncestors: 'Antenati comuni',
    share: '{{share}} del COI',
    clubFigures: 'Valori indicati dai club',
    clubFigure: 'COI su {{generationCount, number}} generazioni',
    distinctAncestors: '{{distinctCount, number}} antenati diversi in {{knownCount, number}} caselle compilate',
    clubFootnote:
      'Gli antenati che compaiono per la prima volta nella 5ª o 10ª generazione contano come non imparentati.',
    completeness: 'Completezza del pedigree',
    knownByGeneration: 'Antenati noti per generazione',
    generationKnown: 'Generazione {{generation, number}}: {{share}} noti',
    equivalentGenerations: 'Generazioni complete equivalenti',
    ancestorCount: 'Antenati diversi registrati',
    completenessFootnote:
      'Gli antenati sconosciuti possono nascondere consanguineità, quindi il valore reale può essere più alto.',
  },
  mates: {
    action: 'Trova un partner',
    title: 'Partner per {{name}}',
    best: {
      own: 'Parentela minore tra i tuoi',
      external: 'Parentela minore',
    },
    group: {
      own: 'I tuoi animali, per COI della cucciolata',
      external: 'Di altri allevatori, per COI della cucciolata',
      unknown: 'Dati insufficienti per un confronto',
    },
    shares: 'In comune: {{name}}',
    noParents: 'Nessun genitore registrato',
    ancestor: 'Ascendente in linea diretta',
    descendant: 'Discendente in linea diretta',
    founderNotice: '{{name}} non ha genitori registrati, quindi si possono confrontare solo i discendenti.',
    empty: {
      title: 'Ancora nessun partner possibile',
      message: 'Aggiungi un animale vivo dell’altro sesso e della stessa specie. Può essere di un altro allevatore.',
    },
    noMatches: {
      message: 'Nessun partner corrisponde a questa ricerca e a questi filtri.',
      action: 'Mostra tutti i partner',
    },
    unknownSex: {
      title: 'Maschio o femmina?',
      message: 'Indica il sesso di {{name}} per vedere i partner possibili.',
    },
    anyAge: 'Qualsiasi età',
    ageLimit: 'Meno di {{yearCount, number}} anni',
  },
  relation: {
    parent: {
      male: 'Padre',
      female: 'Madre',
    },
    offspring: {
      male: 'Figlio',
      female: 'Figlia',
    },
    fullSibling: {
      male: 'Fratello pieno',
      female: 'Sorella piena',
    },
    halfSibling: {
      male: 'Mezzo fratello',
      female: 'Mezza sorella',
    },
    grandparent: {
      male: 'Nonno',
      female: 'Nonna',
    },
    grandchild: {
      male: 'Nipote diretto',
      female: 'Nipote diretta',
    },
    parentSibling: {
      male: 'Zio',
      female: 'Zia',
    },
    siblingOffspring: {
      male: 'Figlio di fratello o sorella',
      female: 'Figlia di fratello o sorella',
    },
    firstCousin: {
      male: 'Cugino di primo grado',
      female: 'Cugina di primo grado',
    },
  },
  descendants: {
    title: 'Discendenti',
    action: 'Tutti i discendenti',
    count_one: '{{count, number}} discendente',
    count_other: '{{count, number}} discendenti',
    generationCount_one: '{{count, number}} generazione',
    generationCount_other: '{{count, number}} generazioni',
    generation: 'Generazione {{generation, number}}',
    emptyTitle: 'Ancora nessun discendente',
    emptyMessage: 'Registra una cucciolata o scegli {{name}} come genitore di un altro animale.',
  },
};
