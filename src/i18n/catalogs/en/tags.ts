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
};

export const tagsFailures = {
  duplicateTagName: 'A tag with this name already exists.',
};
