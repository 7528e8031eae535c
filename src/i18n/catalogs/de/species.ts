import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Es gibt schon eine Tierart mit diesem Namen.',
  speciesInUse: 'Eine Tierart lässt sich nicht löschen, solange ein Tier oder ein Stammbaum sie verwendet.',
};
