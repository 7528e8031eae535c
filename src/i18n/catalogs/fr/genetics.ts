import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Données insuffisantes',
  coi: {
    animal: {
      title: 'Consanguinité (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI : données insuffisantes',
    },
    litter: {
      title: 'COI de la portée',
      value: 'COI de la portée {{coi}}',
      unknown: 'COI de la portée : données insuffisantes',
    },
  },
  completeness:
    'Ancêtres connus sur {{generationCount, number}} générations : {{knownCount, number}} sur {{totalCount, number}}',
  bothSides: '{{name}} figure des deux côtés',
  noCommonAncestor: 'Aucun ancêtre commun connu',
  trialPedigree: 'Pedigree virtuel',
  trialMating: 'Alliance virtuelle',
  planMating: 'Planifier la saillie',
  plannedLitter: 'Portée prévue',
  detail: {
    title: 'Consanguinité',
    caption: {
      animal: 'Coefficient de consanguinité (COI), sur toutes les générations enregistrées',
      litter: 'Coefficient de consanguinité (COI) de la portée, sur toutes les générations enregistrées',
    },
    meaning: {
      below: 'Moins qu’un accouplement entre {{relatives}}.',
      equal: 'Autant qu’un accouplement entre {{relatives}}.',
      above: 'Plus qu’un accouplement entre {{relatives}}.',
      unrelated: 'Le père et la mère n’ont aucun ancêtre commun enregistré.',
      unknown:
        'Un chiffre serait rassurant, mais ne voudrait rien dire. Enregistrez les deux parents et au moins un grand-parent de chaque côté.',
    },
    relatives: {
      secondCousins: 'cousins issus de germains',
      firstCousins: 'cousins germains',
      halfSiblings: 'demi-frère et demi-sœur',
      fullSiblings: 'frère et sœur, ou entre parent et enfant',
    },
    scale: {
      firstCousins: 'Cousins',
      halfSiblings: 'Demi-frère et sœur',
      fullSiblings: 'Frère et sœur',
    },
    explanation:
      'Le COI est la probabilité que les deux copies d’un gène proviennent de la même copie chez un ancêtre. Plus il est élevé, plus le risque de maladies héréditaires augmente.',
    addAncestors: 'Ajouter des ancêtres',
    commonAncestors: 'Ancêtres communs',
    share: '{{share}} du COI',
    clubFigures: 'Chiffres cités par les clubs',
    clubFigure: 'COI sur {{generationCount, number}} générations',
    distinctAncestors: '{{distinctCount, number}} ancêtres différents dans {{knownCount, number}} cases remplies',
    clubFootnote:
      'Les ancêtres qui n’apparaissent qu’à partir de la 5e ou de la 10e génération sont considérés comme non apparentés.',
    completeness: 'Complétude du pedigree',
    knownByGeneration: 'Ancêtres connus par génération',
    generationKnown: 'Génération {{generation, number}} : {{share}} connus',
    equivalentGenerations: 'Équivalent en générations complètes',
    ancestorCount: 'Ancêtres différents enregistrés',
    completenessFootnote:
      'Des ancêtres inconnus peuvent masquer de la consanguinité : le chiffre réel peut être plus élevé.',
  },
  mates: {
    action: 'Trouver un partenaire',
    title: 'Partenaires pour {{name}}',
    best: {
      own: 'Parenté la plus faible chez vous',
      external: 'Parenté la plus faible',
    },
    group: {
      own: 'Vos animaux, par COI de la portée',
      external: 'Chez d’autres éleveurs, par COI de la portée',
      unknown: 'Trop peu de données pour comparer',
    },
    shares: 'En commun : {{name}}',
    noParents: 'Aucun parent enregistré',
    ancestor: 'Ancêtre en ligne directe',
    descendant: 'Descendance en ligne directe',
    founderNotice: '{{name}} n’a aucun parent enregistré : seule sa descendance peut être comparée.',
    empty: {
      title: 'Pas encore de partenaire possible',
      message: 'Ajoutez un animal vivant de l’autre sexe et de la même espèce. Il peut appartenir à quelqu’un d’autre.',
    },
    noMatches: {
      message: 'Aucun partenaire ne correspond à cette recherche et à ces filtres.',
      action: 'Afficher tous les partenaires',
    },
    unknownSex: {
      title: 'Mâle ou femelle ?',
      message: 'Indiquez le sexe {{name, withDe}} pour voir les partenaires possibles.',
    },
    anyAge: 'Tout âge',
    ageLimit: 'Moins de {{yearCount, number}} ans',
  },
  relation: {
    parent: {
      male: 'Père',
      female: 'Mère',
    },
    offspring: {
      male: 'Fils',
      female: 'Fille',
    },
    fullSibling: {
      male: 'Frère',
      female: 'Sœur',
    },
    halfSibling: {
      male: 'Demi-frère',
      female: 'Demi-sœur',
    },
    grandparent: {
      male: 'Grand-père',
      female: 'Grand-mère',
    },
    grandchild: {
      male: 'Petit-fils',
      female: 'Petite-fille',
    },
    parentSibling: {
      male: 'Oncle',
      female: 'Tante',
    },
    siblingOffspring: {
      male: 'Neveu',
      female: 'Nièce',
    },
    firstCousin: {
      male: 'Cousin germain',
      female: 'Cousine germaine',
    },
  },
  descendants: {
    title: 'Descendance',
    action: 'Toute la descendance',
    count_one: '{{count, number}} descendant',
    count_other: '{{count, number}} descendants',
    generationCount_one: '{{count, number}} génération',
    generationCount_other: '{{count, number}} générations',
    generation: 'Génération {{generation, number}}',
    emptyTitle: 'Pas encore de descendance',
    emptyMessage: 'Enregistrez une portée ou choisissez {{name}} comme parent d’un autre animal.',
  },
};
