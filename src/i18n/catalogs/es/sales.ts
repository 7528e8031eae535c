import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Estado de venta',
  status: {
    not_for_sale: 'No se vende',
    available: 'Disponible',
    reserved: 'Reservado',
    sold: 'Vendido',
  },
  statusChanged: 'Estado fijado el {{changeDate, date}}.',
  details: 'Datos de la venta',
  addDetails: 'Añadir precio, comprador o fecha',
  editDetails: 'Editar la venta',
  price: 'Precio',
  currency: 'Moneda',
  saleDate: 'Fecha de venta',
  buyerNote: 'Nota sobre el comprador',
  buyerNotePlaceholder: 'Nombre, teléfono, señal, día de recogida',
  privacy: 'Los precios y las notas sobre el comprador nunca aparecen en los certificados.',
  priceIn: 'Precio en {{currency}}',
  title: 'Venta',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Escribe un precio en {{currency}}, como {{example}}.',
};
