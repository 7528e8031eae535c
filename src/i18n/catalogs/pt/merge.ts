import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Encontrar duplicados',
    title: 'Possíveis duplicados',
    hint: 'Um ancestral registrado duas vezes esconde a consanguinidade.',
    reason: {
      registrationNo: 'Mesmo número de registro',
      name: 'Mesmo nome',
      prefixedName: 'Nome parecido',
    },
    compare: 'Comparar',
    emptyTitle: 'Nenhum duplicado encontrado',
    emptyMessage: 'Se souber de algum, abra o animal e escolha “Mesclar com um duplicado”.',
  },
  menuAction: 'Mesclar com um duplicado',
  pickerTitle: 'Escolha o duplicado',
  title: 'Mesclar',
  submit: 'Mesclar em um só animal',
  offspringCount_one: '{{count, number}} filhote',
  offspringCount_other: '{{count, number}} filhotes',
  conflicts: 'Escolha o que manter',
  conflictsHint: 'O outro valor vai para as notas.',
  agreements: 'Sem conflito',
  carriedOver: 'Filhotes, fotos, etiquetas, notas, planos e ninhadas dos dois são mantidos.',
  confirmTitle: 'Mesclar estes dois registros?',
  noteHeading: 'De um duplicado mesclado em {{mergeDate, date}}:',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible: '{{firstName}} e {{secondName}} devem ser dois animais da mesma espécie na mesma árvore.',
  mergeAncestor: '{{firstName}} e {{secondName}} não podem ser o mesmo animal: um descende do outro.',
  mergeMates: '{{firstName}} e {{secondName}} não podem ser o mesmo animal: constam como casal.',
};
