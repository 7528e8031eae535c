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
  settingsHint: 'Tiere nach deinem System ordnen',
  emptyTitle: 'Noch keine Tags',
  emptyMessage: 'Markiere Ausstellungstiere, eine Linie oder einen Stall und filtere die Tierliste danach.',
  unused: 'Noch nicht verwendet',
  deletion: {
    action: 'Tag löschen',
    title: '„{{name}}“ löschen?',
    animals_one: 'Der Tag wird von {{count, number}} Tier entfernt.',
    animals_other: 'Der Tag wird von {{count, number}} Tieren entfernt.',
  },
};

export const tagsFailures: typeof english.tagsFailures = {
  duplicateTagName: 'Es gibt schon einen Tag mit diesem Namen.',
};
