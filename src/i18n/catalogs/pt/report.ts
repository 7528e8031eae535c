import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Relatório do plantel',
  saleList: 'Lista de venda',
  linkHint: 'Uma lista de todos os animais ou dos que estão à venda',
  preview: 'Prévia da primeira página',
  scope: {
    title: 'Animais',
    filter: 'Filtro atual',
    tree: 'Árvore inteira',
  },
  private: {
    title: 'Dados privados',
    footnote:
      'Só são impressos se você os ativar para este PDF. As notas são cortadas após {{maxLength, number}} caracteres.',
    price: 'Preços',
    tags: 'Etiquetas',
    buyerNote: 'Notas sobre o comprador',
    notes: 'Notas privadas',
  },
  column: {
    animal: 'Animal',
    breed: 'Raça, cor',
    birth: 'Nascimento',
    parents: 'Pai × mãe',
    status: 'Status',
  },
  pageNumber: 'Página {{pageNumber, number}} de {{pageCount, number}}',
  photosOmitted: 'As fotos são omitidas em listas com mais de {{limit, number}} animais.',
  creating: 'Criando o PDF',
  creatingHint: 'Mantenha o app aberto até terminar.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'Não há animais para listar. Escolha outros animais abaixo.',
  reportTooLarge: 'Um PDF comporta até {{limit, number}} animais. Filtre a lista e exporte em partes.',
};
