import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Stammbaum hinzufügen',
  active: 'Aktiv',
  treeCount_one: '{{count, number}} Stammbaum',
  treeCount_other: '{{count, number}} Stammbäume',
  openHint: 'Zeigt die Tiere in diesem Stammbaum',
  switcherTitle: 'Deine Stammbäume',
  unlimited: 'Beliebig viele Stammbäume',
  empty: {
    title: 'Noch keine Stammbäume',
    message: 'Ein Stammbaum enthält die Tiere einer Linie oder Tierart mit all ihren Ahnen.',
    action: 'Stammbaum anlegen',
  },
  upgrade: {
    title: 'Mehr als eine Linie?',
    message: 'Mit Premium bekommt jede Linie oder Tierart ihren eigenen Stammbaum.',
  },
  form: {
    title: 'Neu anlegen',
    name: 'Name des Stammbaums',
    namePlaceholder: 'z. B. Meine Zucht',
    species: 'Welche Tiere hältst du?',
    moreSpecies: 'Weitere',
  },
  delete: {
    label: '{{name}} löschen',
    title: 'Stammbaum löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning_one: 'Auch {{count, number}} Tier wird gelöscht, mit allen Fotos, Zuchtplänen und Würfen.',
    warning_other: 'Auch {{count, number}} Tiere werden gelöscht, mit allen Fotos, Zuchtplänen und Würfen.',
    warningWithoutAnimals: 'Dieser Stammbaum enthält keine Tiere. Vorhandene Zuchtpläne und Würfe werden mitgelöscht.',
    instruction: 'Gib zur Bestätigung „{{name}}“ ein.',
  },
  edit: {
    label: '{{name}} bearbeiten',
    title: 'Stammbaum bearbeiten',
    defaults: 'Für neue Tiere',
    defaultsHint: 'Tiere, die schon in diesem Stammbaum sind, behalten ihre Tierart.',
  },
};
