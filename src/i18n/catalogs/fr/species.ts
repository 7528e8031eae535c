import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Une espèce de ce nom existe déjà.',
  speciesInUse: 'Une espèce ne peut pas être supprimée tant qu’un animal ou un arbre l’utilise.',
};
