import type * as english from '../en/tags';

export const tags: typeof english.tags = {
  title: 'Tags',
  newTitle: 'Neuer Tag',
  editTitle: 'Tag bearbeiten',
  name: 'Name des Tags',
  namePlaceholder: 'z. B. Ausstellungstiere',
  color: 'Farbe',
  colors: {
    green: 'Grün',
    gold: 'Gold',
    blue: 'Blau',
    purple: 'Violett',
    red: 'Rot',
    teal: 'Türkis',
    orange: 'Orange',
    pink: 'Rosa',
    brown: 'Braun',
    grey: 'Grau',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Es gibt schon einen Tag mit diesem Namen.',
};
