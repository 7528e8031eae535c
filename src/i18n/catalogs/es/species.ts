import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Especies',
  settingsHint: 'Nombres y días de gestación',
  ownTitle: 'Tus especies',
  otherTitle: 'Otras especies',
  newTitle: 'Nueva especie',
  editTitle: 'Editar especie',
  name: 'Nombre de la especie',
  gestation: 'Gestación o incubación',
  gestationDays: 'Días',
  gestationHint: 'Los nuevos planes de cría usan este número. Los existentes conservan el suyo.',
  gestationSummary_one: 'Gestación de {{count, number}} día',
  gestationSummary_other: 'Gestación de {{count, number}} días',
  milestonesHint: 'Recordatorios como el nidal y el destete',
  createHint: 'Como especie nueva',
  deletion: {
    action: 'Eliminar especie',
    title: '¿Eliminar «{{name}}»?',
    message: 'Ningún animal es de esta especie. También se eliminan sus campos personalizados y sus hitos.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Ya existe una especie con este nombre.',
  speciesInUse: 'No se puede eliminar una especie mientras la use un animal o un árbol.',
};
