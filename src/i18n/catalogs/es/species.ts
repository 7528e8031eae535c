import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Ya existe una especie con este nombre.',
  speciesInUse: 'No se puede eliminar una especie mientras la use un animal o un árbol.',
};
