import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Diersoorten',
  settingsHint: 'Namen en draagtijden',
  ownTitle: 'Je diersoorten',
  otherTitle: 'Andere diersoorten',
  newTitle: 'Nieuwe diersoort',
  editTitle: 'Diersoort bewerken',
  name: 'Naam van de diersoort',
  gestation: 'Draagtijd of broedtijd',
  gestationDays: 'Dagen',
  gestationHint: 'Nieuwe fokplannen nemen dit aantal over. Bestaande plannen houden hun eigen aantal.',
  gestationSummary_one: 'Draagtijd {{count, number}} dag',
  gestationSummary_other: 'Draagtijd {{count, number}} dagen',
  milestonesHint: 'Herinneringen zoals nestkast en spenen',
  createHint: 'Als nieuwe diersoort',
  deletion: {
    action: 'Diersoort verwijderen',
    title: '‘{{name}}’ verwijderen?',
    message: 'Geen enkel dier is van deze diersoort. De eigen velden en mijlpalen worden ook verwijderd.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Er bestaat al een diersoort met deze naam.',
  speciesInUse: 'Je kunt een diersoort niet verwijderen zolang een dier of stamboom die gebruikt.',
};
