import type * as english from '../en/species';

export const species: typeof english.species = {};

export const speciesFailures: typeof english.speciesFailures = {};
