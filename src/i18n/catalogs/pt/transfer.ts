import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Preparando o arquivo…',
  share: 'Compartilhar arquivo',
  spreadsheet: {
    action: 'Exportar planilha',
    filtered: 'Filtro atual',
    fileType: 'Tipo de arquivo',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Para Excel, Numbers e Planilhas Google',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Para outros programas de criação',
    },
    contents:
      'Inclui pais, etiquetas, campos personalizados, preços, notas sobre o comprador e notas privadas. Fotos, planos e ninhadas ficam só no backup.',
  },
  pedigreeFile: {
    action: 'Enviar pedigree a um comprador',
    title: 'Arquivo de pedigree',
    ancestorCount_one: 'Com {{count, number}} ancestral',
    ancestorCount_other: 'Com {{count, number}} ancestrais',
    complete: {
      title: 'Todas as gerações registradas',
      hint: 'Os ancestrais que o comprador já tem são reconhecidos, e a consanguinidade continua exata.',
    },
    private: {
      title: 'Nada privado',
      hint: 'Só o que sai no certificado. Sem preços, etiquetas ou notas.',
    },
    direct: {
      title: 'Sem conta',
      hint: 'O comprador salva o arquivo e o importa neste app, como qualquer planilha.',
    },
  },
  buyer: {
    title: 'Para o comprador',
    certificateHint: 'Um PDF para imprimir e assinar',
    fileHint: 'Todos os ancestrais, prontos para importar',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Um arquivo do Excel comporta no máximo {{maxRowCount, number}} animais. Escolha CSV ou filtre a lista antes.',
};
