export const sales = {
  statusTitle: 'Sale status',
  status: {
    not_for_sale: 'Not for sale',
    available: 'Available',
    reserved: 'Reserved',
    sold: 'Sold',
  },
  statusChanged: 'Status set on {{changeDate, date}}.',
  details: 'Sale details',
  addDetails: 'Add price, buyer or date',
  editDetails: 'Edit sale details',
  price: 'Price',
  currency: 'Currency',
  saleDate: 'Sale date',
  buyerNote: 'Buyer note',
  buyerNotePlaceholder: 'Name, phone, deposit, collection day',
  privacy: 'Prices and buyer notes are never printed on certificates.',
  priceIn: 'Price in {{currency}}',
  title: 'Sale',
};

export const salesFailures = {
  invalidPrice: 'Enter a price in {{currency}}, such as {{example}}.',
};
