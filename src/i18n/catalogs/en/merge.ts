export const merge = {
  duplicates: {
    action: 'Find duplicates',
    title: 'Possible duplicates',
    hint: 'An ancestor that is recorded twice hides inbreeding.',
    reason: {
      registrationNo: 'Same registration number',
      name: 'Same name',
      prefixedName: 'Similar name',
    },
    compare: 'Compare',
    emptyTitle: 'No duplicates found',
    emptyMessage: 'If you know of one, open that animal and choose “Merge with a duplicate”.',
  },
  menuAction: 'Merge with a duplicate',
  pickerTitle: 'Choose the duplicate',
  title: 'Merge',
  submit: 'Merge into one animal',
  offspringCount_one: '{{count, number}} offspring',
  offspringCount_other: '{{count, number}} offspring',
  conflicts: 'Choose what to keep',
  conflictsHint: 'The other value is written into the notes.',
  agreements: 'No conflict',
  carriedOver: 'Offspring, photos, tags, notes, plans and litters of both are kept.',
  confirmTitle: 'Merge these two records?',
  noteHeading: 'From a duplicate merged on {{mergeDate, date}}:',
};

export const mergeFailures = {
  mergeIncompatible: '{{firstName}} and {{secondName}} must be two animals of the same species in the same tree.',
  mergeAncestor: '{{firstName}} and {{secondName}} cannot be one animal, because one descends from the other.',
  mergeMates: '{{firstName}} and {{secondName}} cannot be one animal, because they are recorded as a breeding pair.',
};
