import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Adicionar árvore',
  active: 'Ativa',
  treeCount_one: '{{count, number}} árvore',
  treeCount_other: '{{count, number}} árvores',
  openHint: 'Mostra os animais desta árvore',
  switcherTitle: 'Suas árvores',
  unlimited: 'Árvores ilimitadas',
  empty: {
    title: 'Nenhuma árvore ainda',
    message: 'Uma árvore reúne os animais de uma linhagem ou espécie, com todos os seus ancestrais.',
    action: 'Criar uma árvore',
  },
  upgrade: {
    title: 'Mais de uma linhagem?',
    message: 'Com o Premium, cada linhagem ou espécie tem sua própria árvore.',
  },
  form: {
    title: 'Nova árvore',
    name: 'Nome da árvore',
    namePlaceholder: 'ex.: Minha criação',
    species: 'Que animais você cria?',
    moreSpecies: 'Mais',
  },
  delete: {
    label: 'Excluir {{name}}',
    title: 'Excluir árvore',
    warningTitle: 'Isso não pode ser desfeito',
    warning_one:
      '{{count, number}} animal também será excluído, com todas as fotos, planos de acasalamento e ninhadas.',
    warning_other:
      'Os {{count, number}} animais também serão excluídos, com todas as fotos, planos de acasalamento e ninhadas.',
    warningWithoutAnimals:
      'Esta árvore não tem animais. Se houver planos de acasalamento ou ninhadas, também serão excluídos.',
    instruction: 'Para confirmar, digite “{{name}}”.',
  },
  edit: {
    label: 'Editar {{name}}',
    title: 'Editar árvore',
    defaults: 'Para novos animais',
    defaultsHint: 'Os animais que já estão nesta árvore mantêm a espécie.',
  },
};
