import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Preparando el archivo…',
  share: 'Compartir archivo',
  spreadsheet: {
    action: 'Exportar hoja de cálculo',
    filtered: 'Filtro actual',
    fileType: 'Tipo de archivo',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Para Excel, Numbers y Hojas de cálculo de Google',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Para otros programas de cría',
    },
    contents:
      'Incluye padres, etiquetas, campos personalizados, precios, notas sobre el comprador y notas privadas. Las fotos, los planes y las camadas solo están en la copia de seguridad.',
  },
  pedigreeFile: {
    action: 'Enviar pedigrí a un comprador',
    title: 'Archivo de pedigrí',
    ancestorCount_one: 'Con {{count, number}} antepasado',
    ancestorCount_other: 'Con {{count, number}} antepasados',
    complete: {
      title: 'Todas las generaciones registradas',
      hint: 'Se reconocen los antepasados que el comprador ya tiene, y la consanguinidad sigue siendo exacta.',
    },
    private: {
      title: 'Nada privado',
      hint: 'Solo lo que imprime un certificado. Sin precios, etiquetas ni notas.',
    },
    direct: {
      title: 'Sin cuenta',
      hint: 'El comprador guarda el archivo y lo importa en esta app, como cualquier hoja de cálculo.',
    },
  },
  buyer: {
    title: 'Para el comprador',
    certificateHint: 'Un PDF para imprimir y firmar',
    fileHint: 'Todos los antepasados, listos para importar',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Un archivo de Excel admite como máximo {{maxRowCount, number}} animales. Elige CSV o filtra antes la lista.',
};
