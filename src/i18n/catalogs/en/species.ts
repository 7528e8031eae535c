export const species = {
  title: 'Species',
  settingsHint: 'Names and gestation days',
  ownTitle: 'Your species',
  otherTitle: 'Other species',
  newTitle: 'New species',
  editTitle: 'Edit species',
  name: 'Species name',
  gestation: 'Gestation or incubation',
  gestationDays: 'Days',
  gestationHint: 'New breeding plans start with this number. Existing plans keep theirs.',
  gestationSummary_one: 'Gestation {{count, number}} day',
  gestationSummary_other: 'Gestation {{count, number}} days',
  milestonesHint: 'Reminders such as nest box and weaning',
  createHint: 'As a new species',
  deletion: {
    action: 'Delete species',
    title: 'Delete “{{name}}”?',
    message: 'No animal has this species. Its custom fields and milestones are deleted with it.',
  },
};

export const speciesFailures = {
  duplicateSpeciesName: 'A species with this name already exists.',
  speciesInUse: 'A species cannot be deleted while an animal or a tree uses it.',
};
