import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Status de venda',
  status: {
    not_for_sale: 'Não está à venda',
    available: 'Disponível',
    reserved: 'Reservado',
    sold: 'Vendido',
  },
  statusChanged: 'Status definido em {{changeDate, date}}.',
  details: 'Dados da venda',
  addDetails: 'Adicionar preço, comprador ou data',
  editDetails: 'Editar a venda',
  price: 'Preço',
  currency: 'Moeda',
  saleDate: 'Data da venda',
  buyerNote: 'Nota sobre o comprador',
  buyerNotePlaceholder: 'Nome, telefone, sinal, dia da retirada',
  privacy: 'Preços e notas sobre o comprador nunca aparecem nos certificados.',
  priceIn: 'Preço em {{currency}}',
  title: 'Venda',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Digite um preço em {{currency}}, como {{example}}.',
};
