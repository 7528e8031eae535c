import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Labels',
  newTitle: 'Nieuw label',
  editTitle: 'Label bewerken',
  name: 'Naam van het label',
  namePlaceholder: 'bijv. Showdieren',
  color: 'Kleur',
  colors: {
    green: 'Groen',
    gold: 'Goud',
    blue: 'Blauw',
    purple: 'Paars',
    red: 'Rood',
    teal: 'Turquoise',
    orange: 'Oranje',
    pink: 'Roze',
    brown: 'Bruin',
    grey: 'Grijs',
  },
  settingsHint: 'Groepeer dieren op jouw manier',
  emptyTitle: 'Nog geen labels',
  emptyMessage: 'Label je showdieren, een bloedlijn of een stal en filter de dierenlijst erop.',
  unused: 'Nog niet gebruikt',
  deletion: {
    action: 'Label verwijderen',
    title: '‘{{name}}’ verwijderen?',
    animals_one: 'Het label wordt bij {{count, number}} dier weggehaald.',
    animals_other: 'Het label wordt bij {{count, number}} dieren weggehaald.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Er bestaat al een label met deze naam.',
};
