export const genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Too little known',
  coi: {
    animal: {
      title: 'Inbreeding (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: too little known',
    },
    litter: {
      title: 'Litter COI',
      value: 'Litter COI {{coi}}',
      unknown: 'Litter COI: too little known',
    },
  },
  completeness:
    '{{knownCount, number}} of {{totalCount, number}} ancestors known in {{generationCount, number}} generations',
  bothSides: '{{name}} is on both sides',
  noCommonAncestor: 'No common ancestor known',
  trialPedigree: 'Trial pedigree',
  trialMating: 'Trial mating',
  planMating: 'Plan mating',
  plannedLitter: 'Planned litter',
  detail: {
    title: 'Inbreeding',
    caption: {
      animal: 'Coefficient of inbreeding (COI), over every recorded generation',
      litter: 'The litter’s coefficient of inbreeding (COI), over every recorded generation',
    },
    meaning: {
      below: 'Lower than a mating of {{relatives}}.',
      equal: 'The same as a mating of {{relatives}}.',
      above: 'Higher than a mating of {{relatives}}.',
      unrelated: 'The sire and dam share no recorded ancestor.',
      unknown:
        'A figure would look reassuring and mean nothing. Record both parents and at least one grandparent on each side.',
    },
    relatives: {
      secondCousins: 'second cousins',
      firstCousins: 'first cousins',
      halfSiblings: 'half siblings',
      fullSiblings: 'full siblings, or of parent and offspring',
    },
    scale: {
      firstCousins: 'Cousins',
      halfSiblings: 'Half siblings',
      fullSiblings: 'Full siblings',
    },
    explanation:
      'The COI is the chance that both copies of a gene are inherited from the same copy in one ancestor. The higher it is, the greater the risk of inherited disorders.',
    addAncestors: 'Add ancestors',
    commonAncestors: 'Common ancestors',
    share: '{{share}} of the COI',
    clubFigures: 'Figures that clubs quote',
    clubFigure: '{{generationCount, number}}-generation COI',
    distinctAncestors: '{{distinctCount, number}} different ancestors in {{knownCount, number}} filled positions',
    clubFootnote: 'Ancestors that first appear in the 5th or 10th generation count as unrelated.',
    completeness: 'How complete the pedigree is',
    knownByGeneration: 'Ancestors known in each generation',
    generationKnown: 'Generation {{generation, number}}: {{share}} known',
    equivalentGenerations: 'Equivalent complete generations',
    ancestorCount: 'Different ancestors recorded',
    completenessFootnote: 'Unknown ancestors can hide inbreeding, so the true figure may be higher.',
  },
  mates: {
    action: 'Find a mate',
    title: 'Mates for {{name}}',
    best: {
      own: 'Least related of your own',
      external: 'Least related',
    },
    group: {
      own: 'Your animals, by litter COI',
      external: 'Kept by others, by litter COI',
      unknown: 'Too little known to compare',
    },
    shares: 'Shares {{name}}',
    noParents: 'No parents recorded',
    ancestor: 'Direct ancestor',
    descendant: 'Direct descendant',
    founderNotice: '{{name}} has no recorded parents, so only descendants can be compared.',
    empty: {
      title: 'No possible mates yet',
      message: 'Add a living animal of the other sex and the same species. It can be one that someone else keeps.',
    },
    noMatches: {
      message: 'No possible mate fits this search and these filters.',
      action: 'Show all mates',
    },
    unknownSex: {
      title: 'Male or female?',
      message: 'Record the sex of {{name}} to see possible mates.',
    },
    anyAge: 'Any age',
    ageLimit: 'Under {{yearCount, number}} years',
  },
  relation: {
    parent: {
      male: 'Sire',
      female: 'Dam',
    },
    offspring: {
      male: 'Son',
      female: 'Daughter',
    },
    fullSibling: {
      male: 'Full brother',
      female: 'Full sister',
    },
    halfSibling: {
      male: 'Half brother',
      female: 'Half sister',
    },
    grandparent: {
      male: 'Grandsire',
      female: 'Granddam',
    },
    grandchild: {
      male: 'Grandson',
      female: 'Granddaughter',
    },
    parentSibling: {
      male: 'Uncle',
      female: 'Aunt',
    },
    siblingOffspring: {
      male: 'Nephew',
      female: 'Niece',
    },
    firstCousin: {
      male: 'First cousin',
      female: 'First cousin',
    },
  },
  descendants: {
    title: 'Descendants',
    action: 'All descendants',
    count_one: '{{count, number}} descendant',
    count_other: '{{count, number}} descendants',
    generationCount_one: '{{count, number}} generation',
    generationCount_other: '{{count, number}} generations',
    generation: 'Generation {{generation, number}}',
    emptyTitle: 'No descendants yet',
    emptyMessage: 'Record a litter, or choose {{name}} as the parent of another animal.',
  },
};
