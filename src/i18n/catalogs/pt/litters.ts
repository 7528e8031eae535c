import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Ninhadas',
  detailTitle: 'Ninhada',
  emptyTitle: 'Nenhuma ninhada ainda',
  emptyMessage: 'Registre um parto, com ou sem plano, e adicione todos os filhotes de uma vez.',
  bornCount_one: '{{count, number}} nascido',
  bornCount_other: '{{count, number}} nascidos',
  aliveCount_one: '{{count, number}} vivo',
  aliveCount_other: '{{count, number}} vivos',
  unrecordedCount_one: '{{count, number}} ainda sem registro',
  unrecordedCount_other: '{{count, number}} ainda sem registro',
  recorded: 'Registrados',
  exporting: 'Criando os certificados',
  field: {
    birthDate: 'Nascimento',
    bornCount: 'Nascidos',
    aliveCount: 'Vivos',
  },
  action: {
    record: 'Registrar ninhada',
    edit: 'Editar ninhada',
    addOffspring: 'Adicionar filhotes',
    openPlan: 'Abrir plano de acasalamento',
    export: 'Exportar os certificados',
  },
  form: {
    increase: '{{label}}: mais um',
    decrease: '{{label}}: menos um',
    createsOffspring: 'Criar as fichas',
    offspringCount: 'Quantidade',
    offspringLabel: 'Filhote {{position, number}}: {{label}}',
    offspringHint: 'Mantenha os nomes sugeridos ou digite outros. Pais, espécie, raça e nascimento já vêm preenchidos.',
    existingCount_one: '{{count, number}} animal com esta mãe e data já está registrado e entra na ninhada.',
    existingCount_other: '{{count, number}} animais com esta mãe e data já estão registrados e entram na ninhada.',
    lockedCount_one: 'Adicione mais {{count, number}} com o Premium',
    lockedCount_other: 'Adicione mais {{count, number}} com o Premium',
    lockedHint:
      'A versão gratuita permite {{limit, number}} animais. Você pode salvar agora e adicionar o resto depois.',
  },
  correction: {
    title_one: 'Atualizar também {{count, number}} animal?',
    title_other: 'Atualizar também {{count, number}} animais?',
    message: 'Os animais desta ninhada podem receber a data ou o pai corrigidos.',
    damMessage: 'A mãe mudou. Os animais que mantiverem a anterior saem desta ninhada.',
    litterOnly: 'Só a ninhada',
    litterAndAnimals: 'Atualizar animais',
  },
  deletion: {
    action: 'Excluir ninhada',
    title: 'Excluir esta ninhada?',
    message: 'Os números e as notas são excluídos. Os animais continuam na árvore.',
  },
  history: {
    birthLitter: 'Ninhada de origem',
    parentLitters: 'Ninhadas como genitor',
    plans: 'Planos de acasalamento',
    meanBorn: 'Média de nascidos',
    emptyTitle: 'Nenhuma ninhada ou plano ainda',
    emptyMessage: 'Aqui aparecem a ninhada em que este animal nasceu e suas próprias ninhadas e planos.',
  },
  planChoice: {
    title: 'Esta é a ninhada de {{pair}}?',
    message: 'O plano de acasalamento deste casal ainda espera a ninhada.',
    accept: 'Adicionar a este plano',
    decline: 'Salvar à parte',
  },
  newborn: 'Recém-nascido',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Este plano já tem uma ninhada.',
  birthBeforeMating: 'Não pode ser antes da cobertura ({{matingDate, date}}).',
  aliveExceedsBorn: 'Não pode passar do número de nascidos ({{bornCount, number}}).',
  animalsExceedBorn: 'Os nascidos não podem ser menos que os animais da ninhada ({{animalCount, number}}).',
};
