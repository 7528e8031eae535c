export const species = {};

export const speciesFailures = {
  duplicateSpeciesName: 'A species with this name already exists.',
  speciesInUse: 'A species cannot be deleted while an animal or a tree uses it.',
};
