import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Zu wenig bekannt',
  coi: {
    animal: {
      title: 'Inzucht (IK)',
      value: 'IK {{coi}}',
      unknown: 'IK: zu wenig bekannt',
    },
    litter: {
      title: 'IK des Wurfs',
      value: 'Wurf-IK {{coi}}',
      unknown: 'Wurf-IK: zu wenig bekannt',
    },
  },
  completeness:
    '{{knownCount, number}} von {{totalCount, number}} Ahnen in {{generationCount, number}} Generationen bekannt',
  bothSides: '{{name}} steht auf beiden Seiten',
  noCommonAncestor: 'Kein gemeinsamer Ahne bekannt',
  trialPedigree: 'Test-Ahnentafel',
  trialMating: 'Testverpaarung',
  planMating: 'Verpaarung planen',
  plannedLitter: 'Geplanter Wurf',
  detail: {
    title: 'Inzucht',
    caption: {
      animal: 'Inzuchtkoeffizient (IK) über alle erfassten Generationen',
      litter: 'Inzuchtkoeffizient (IK) des Wurfs über alle erfassten Generationen',
    },
    meaning: {
      below: 'Weniger als bei einer Verpaarung von {{relatives}}.',
      equal: 'So viel wie bei einer Verpaarung von {{relatives}}.',
      above: 'Mehr als bei einer Verpaarung von {{relatives}}.',
      unrelated: 'Vater und Mutter haben keinen erfassten gemeinsamen Ahnen.',
      unknown:
        'Eine Zahl würde beruhigen, aber nichts aussagen. Erfasse beide Eltern und auf jeder Seite mindestens ein Großelternteil.',
    },
    relatives: {
      secondCousins: 'Cousin und Cousine zweiten Grades',
      firstCousins: 'Cousin und Cousine',
      halfSiblings: 'Halbgeschwistern',
      fullSiblings: 'Vollgeschwistern oder von Elternteil und Nachkomme',
    },
    scale: {
      firstCousins: 'Cousins',
      halfSiblings: 'Halb­geschwister',
      fullSiblings: 'Voll­geschwister',
    },
    explanation:
      'Der IK ist die Wahrscheinlichkeit, dass beide Kopien eines Gens von derselben Kopie eines Ahnen stammen. Je höher er ist, desto größer ist das Risiko von Erbkrankheiten.',
    addAncestors: 'Ahnen ergänzen',
    commonAncestors: 'Gemeinsame Ahnen',
    share: '{{share}} des IK',
    clubFigures: 'Werte, die Vereine angeben',
    clubFigure: 'IK über {{generationCount, number}} Generationen',
    distinctAncestors: '{{distinctCount, number}} verschiedene Ahnen auf {{knownCount, number}} besetzten Plätzen',
    clubFootnote: 'Ahnen, die erstmals in der 5. oder 10. Generation stehen, gelten als nicht verwandt.',
    completeness: 'Vollständigkeit der Ahnentafel',
    knownByGeneration: 'Bekannte Ahnen je Generation',
    generationKnown: 'Generation {{generation, number}}: {{share}} bekannt',
    equivalentGenerations: 'Äquivalent vollständiger Generationen',
    ancestorCount: 'Verschiedene erfasste Ahnen',
    completenessFootnote: 'Unbekannte Ahnen können Inzucht verbergen. Der wahre Wert kann also höher sein.',
  },
  mates: {
    action: 'Partner finden',
    title: 'Partner für {{name}}',
    best: {
      own: 'Am wenigsten verwandt im Bestand',
      external: 'Am wenigsten verwandt',
    },
    group: {
      own: 'Deine Tiere, nach Wurf-IK',
      external: 'Fremde Tiere, nach Wurf-IK',
      unknown: 'Zu wenig bekannt für einen Vergleich',
    },
    shares: 'Verwandt über {{name}}',
    noParents: 'Keine Eltern erfasst',
    ancestor: 'Direkter Ahne',
    descendant: 'Direkter Nachkomme',
    founderNotice: 'Für {{name}} sind keine Eltern erfasst. Daher lassen sich nur Nachkommen vergleichen.',
    empty: {
      title: 'Noch keine möglichen Partner',
      message:
        'Füge ein lebendes Tier des anderen Geschlechts und derselben Tierart hinzu. Es darf auch ein fremdes Tier sein.',
    },
    noMatches: {
      message: 'Kein möglicher Partner passt zu dieser Suche und diesen Filtern.',
      action: 'Alle Partner anzeigen',
    },
    unknownSex: {
      title: 'Männlich oder weiblich?',
      message: 'Erfasse das Geschlecht von {{name}}, um mögliche Partner zu sehen.',
    },
    anyAge: 'Jedes Alter',
    ageLimit: 'Unter {{yearCount, number}} Jahren',
  },
  relation: {
    parent: {
      male: 'Vater',
      female: 'Mutter',
    },
    offspring: {
      male: 'Sohn',
      female: 'Tochter',
    },
    fullSibling: {
      male: 'Vollbruder',
      female: 'Vollschwester',
    },
    halfSibling: {
      male: 'Halbbruder',
      female: 'Halbschwester',
    },
    grandparent: {
      male: 'Großvater',
      female: 'Großmutter',
    },
    grandchild: {
      male: 'Enkel',
      female: 'Enkelin',
    },
    parentSibling: {
      male: 'Onkel',
      female: 'Tante',
    },
    siblingOffspring: {
      male: 'Neffe',
      female: 'Nichte',
    },
    firstCousin: {
      male: 'Cousin',
      female: 'Cousine',
    },
  },
  descendants: {
    title: 'Nachkommen',
    action: 'Alle Generationen',
    count_one: '{{count, number}} Nachkomme',
    count_other: '{{count, number}} Nachkommen',
    generationCount_one: '{{count, number}} Generation',
    generationCount_other: '{{count, number}} Generationen',
    generation: '{{generation, number}}. Generation',
    emptyTitle: 'Noch keine Nachkommen',
    emptyMessage: 'Erfasse einen Wurf oder wähle {{name}} als Elternteil eines anderen Tieres.',
  },
};
