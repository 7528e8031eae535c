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
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Er bestaat al een label met deze naam.',
};
