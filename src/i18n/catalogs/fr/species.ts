import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Espèces',
  settingsHint: 'Noms et durées de gestation',
  ownTitle: 'Vos espèces',
  otherTitle: 'Autres espèces',
  newTitle: 'Nouvelle espèce',
  editTitle: 'Modifier l’espèce',
  name: 'Nom de l’espèce',
  gestation: 'Gestation ou incubation',
  gestationDays: 'Jours',
  gestationHint: 'Les nouveaux projets d’élevage reprennent ce nombre. Les projets existants gardent le leur.',
  gestationSummary_one: 'Gestation de {{count, number}} jour',
  gestationSummary_other: 'Gestation de {{count, number}} jours',
  milestonesHint: 'Rappels comme la boîte à nid et le sevrage',
  createHint: 'Comme nouvelle espèce',
  deletion: {
    action: 'Supprimer l’espèce',
    title: 'Supprimer « {{name}} » ?',
    message: 'Aucun animal n’est de cette espèce. Ses champs personnalisés et ses étapes seront aussi supprimés.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Une espèce de ce nom existe déjà.',
  speciesInUse: 'Une espèce ne peut pas être supprimée tant qu’un animal ou un arbre l’utilise.',
};
