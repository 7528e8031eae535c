export const trees = {
  add: 'Add tree',
  active: 'Active',
  treeCount_one: '{{count, number}} tree',
  treeCount_other: '{{count, number}} trees',
  openHint: 'Shows the animals in this tree',
  switcherTitle: 'Your trees',
  unlimited: 'Unlimited trees',
  empty: {
    title: 'No trees yet',
    message: 'A tree holds the animals of one line or species, with all their ancestors.',
    action: 'Create a tree',
  },
  upgrade: {
    title: 'More than one line?',
    message: 'Premium gives each line or species its own tree.',
  },
  form: {
    title: 'New tree',
    name: 'Tree name',
    namePlaceholder: 'e.g. Show line',
    species: 'What do you keep?',
    moreSpecies: 'More',
  },
  rename: {
    action: 'Rename',
    label: 'Rename {{name}}',
    title: 'Rename tree',
  },
  delete: {
    label: 'Delete {{name}}',
    title: 'Delete tree',
    warningTitle: 'This cannot be undone',
    warning_one: 'Its {{count, number}} animal will be deleted too, with all photos, breeding plans and litters.',
    warning_other: 'Its {{count, number}} animals will be deleted too, with all photos, breeding plans and litters.',
    warningWithoutAnimals: 'This tree has no animals. Any breeding plans and litters in it will be deleted too.',
    instruction: 'To confirm, type “{{name}}”.',
  },
};
