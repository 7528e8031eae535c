import type * as english from '../en/species';

export const species: typeof english.species = {
  title: 'Espécies',
  settingsHint: 'Nomes e dias de gestação',
  ownTitle: 'Suas espécies',
  otherTitle: 'Outras espécies',
  newTitle: 'Nova espécie',
  editTitle: 'Editar espécie',
  name: 'Nome da espécie',
  gestation: 'Gestação ou incubação',
  gestationDays: 'Dias',
  gestationHint: 'Novos planos de acasalamento usam este número. Os existentes mantêm o seu.',
  gestationSummary_one: 'Gestação de {{count, number}} dia',
  gestationSummary_other: 'Gestação de {{count, number}} dias',
  milestonesHint: 'Lembretes como ninho e desmame',
  createHint: 'Como nova espécie',
  deletion: {
    action: 'Excluir espécie',
    title: 'Excluir “{{name}}”?',
    message: 'Nenhum animal é desta espécie. Seus campos personalizados e marcos também serão excluídos.',
  },
};

export const speciesFailures: typeof english.speciesFailures = {
  duplicateSpeciesName: 'Já existe uma espécie com este nome.',
  speciesInUse: 'Não é possível excluir uma espécie enquanto um animal ou uma árvore a usa.',
};
