import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Listado de animales',
  saleList: 'Lista de venta',
  linkHint: 'Una lista de todos tus animales o de los que vendes',
  preview: 'Vista previa de la primera página',
  scope: {
    title: 'Animales',
    filter: 'Filtro actual',
    tree: 'Todo el árbol',
  },
  private: {
    title: 'Datos privados',
    footnote:
      'Solo se imprimen si los activas para este PDF. Las notas se cortan a los {{maxLength, number}} caracteres.',
    price: 'Precios',
    tags: 'Etiquetas',
    buyerNote: 'Notas sobre el comprador',
    notes: 'Notas privadas',
  },
  column: {
    animal: 'Animal',
    breed: 'Raza, color',
    birth: 'Nacimiento',
    parents: 'Padre × madre',
    status: 'Estado',
  },
  pageNumber: 'Página {{pageNumber, number}} de {{pageCount, number}}',
  photosOmitted: 'Las fotos se omiten en listas de más de {{limit, number}} animales.',
  creating: 'Creando el PDF',
  creatingHint: 'Mantén la app abierta hasta que termine.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'No hay ningún animal que listar. Elige otros animales abajo.',
  reportTooLarge: 'Un PDF admite hasta {{limit, number}} animales. Filtra la lista y expórtala por partes.',
};
