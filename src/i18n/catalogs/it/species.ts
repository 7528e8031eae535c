import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Specie',
  settingsHint: 'Nomi e giorni di gestazione',
  ownTitle: 'Le tue specie',
  otherTitle: 'Altre specie',
  newTitle: 'Nuova specie',
  editTitle: 'Modifica specie',
  name: 'Nome della specie',
  gestation: 'Gestazione o incubazione',
  gestationDays: 'Giorni',
  gestationHint: 'I nuovi piani di accoppiamento usano questo numero. Quelli esistenti mantengono il proprio.',
  gestationSummary_one: 'Gestazione di {{count, number}} giorno',
  gestationSummary_other: 'Gestazione di {{count, number}} giorni',
  milestonesHint: 'Promemoria come nido e svezzamento',
  createHint: 'Come nuova specie',
  deletion: {
    action: 'Elimina specie',
    title: 'Eliminare «{{name}}»?',
    message: 'Nessun animale è di questa specie. Verranno eliminati anche i suoi campi personalizzati e le sue tappe.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Esiste già una specie con questo nome.',
  speciesInUse: 'Non puoi eliminare una specie finché un animale o un albero la usa.',
};
