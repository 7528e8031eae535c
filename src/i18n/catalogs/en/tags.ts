export const tags = {
  title: 'Tags',
  newTitle: 'New tag',
  editTitle: 'Edit tag',
  name: 'Tag name',
  namePlaceholder: 'e.g. Show team',
  color: 'Colour',
  colors: {
    green: 'Green',
    gold: 'Gold',
    blue: 'Blue',
    purple: 'Purple',
    red: 'Red',
    teal: 'Teal',
    orange: 'Orange',
    pink: 'Pink',
    brown: 'Brown',
    grey: 'Grey',
  },
  settingsHint: 'Group animals your own way',
  emptyTitle: 'No tags yet',
  emptyMessage: 'Tag your show team, a bloodline or a barn, then filter the animal list by it.',
  unused: 'Not used yet',
  deletion: {
    action: 'Delete tag',
    title: 'Delete “{{name}}”?',
    animals_one: 'The tag will be removed from {{count, number}} animal.',
    animals_other: 'The tag will be removed from {{count, number}} animals.',
  },
};

export const tagsFailures = {
  duplicateTagName: 'A tag with this name already exists.',
};
