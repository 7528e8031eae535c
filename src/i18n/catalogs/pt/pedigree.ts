import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Pedigree de {{name}}',
  generations: 'Gerações',
  knownCount: 'Conhecidos: {{knownCount, number}} de {{totalCount, number}}',
  emptyHint: 'Vai copiar um pedigree? Toque em + e digite os nomes.',
  fit: 'Ajustar à tela',
  node: {
    repeatBadge: '{{occurrenceCount, number}}×',
    repeatHint: 'Aparece {{occurrenceCount, number}} vezes neste pedigree',
    addHint: 'Adiciona este ancestral',
    continue: 'Continuar o pedigree a partir de {{name}}',
  },
  relation: {
    parent: {
      sire: 'pai',
      dam: 'mãe',
    },
    through: {
      sire: '{{relation}} do pai',
      dam: '{{relation}} da mãe',
    },
  },
  ancestor: {
    title: {
      sire: 'Pai de {{name}}',
      dam: 'Mãe de {{name}}',
    },
    suggestions: 'Já nesta árvore',
    saveAndNext: 'Salvar e avançar',
    skip: 'Pular',
  },
};
