import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Tierarten',
  settingsHint: 'Namen und Tragzeiten',
  ownTitle: 'Deine Tierarten',
  otherTitle: 'Weitere Tierarten',
  newTitle: 'Neue Tierart',
  editTitle: 'Tierart bearbeiten',
  name: 'Name der Tierart',
  gestation: 'Tragzeit oder Brutdauer',
  gestationDays: 'Tage',
  gestationHint: 'Neue Zuchtpläne übernehmen diese Zahl. Bestehende behalten ihre.',
  gestationSummary_one: 'Tragzeit {{count, number}} Tag',
  gestationSummary_other: 'Tragzeit {{count, number}} Tage',
  milestonesHint: 'Erinnerungen wie Wurfkiste und Absetzen',
  createHint: 'Als neue Tierart',
  deletion: {
    action: 'Tierart löschen',
    title: '„{{name}}“ löschen?',
    message: 'Kein Tier gehört zu dieser Tierart. Die zugehörigen eigenen Felder und Meilensteine werden mitgelöscht.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Es gibt schon eine Tierart mit diesem Namen.',
  speciesInUse: 'Eine Tierart lässt sich nicht löschen, solange ein Tier oder ein Stammbaum sie verwendet.',
};
