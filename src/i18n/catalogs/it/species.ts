import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Esiste già una specie con questo nome.',
  speciesInUse: 'Non puoi eliminare una specie finché un animale o un albero la usa.',
};
