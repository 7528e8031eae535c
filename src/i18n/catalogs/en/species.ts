export const species = {};

export const speciesFailures = {};
