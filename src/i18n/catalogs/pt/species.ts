import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Já existe uma espécie com este nome.',
  speciesInUse: 'Não é possível excluir uma espécie enquanto um animal ou uma árvore a usa.',
};
