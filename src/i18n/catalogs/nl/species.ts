import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Er bestaat al een diersoort met deze naam.',
  speciesInUse: 'Je kunt een diersoort niet verwijderen zolang een dier of stamboom die gebruikt.',
};
