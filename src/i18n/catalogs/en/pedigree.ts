export const pedigree = {
  title: '{{name}}’s pedigree',
  generations: 'Generations',
  knownCount: '{{knownCount, number}} of {{totalCount, number}} known',
  emptyHint: 'Copying a paper pedigree? Tap + and type the names in turn.',
  fit: 'Fit to screen',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Appears {{occurrenceCount, number}} times in this pedigree',
    addHint: 'Adds this ancestor',
    continue: 'Continue the pedigree from {{name}}',
  },
  relation: {
    parent: {
      sire: 'sire',
      dam: 'dam',
    },
    through: {
      sire: 'sire’s {{relation}}',
      dam: 'dam’s {{relation}}',
    },
  },
  ancestor: {
    title: {
      sire: 'Sire of {{name}}',
      dam: 'Dam of {{name}}',
    },
    suggestions: 'Already in this tree',
    saveAndNext: 'Save and next',
    skip: 'Skip',
  },
};
