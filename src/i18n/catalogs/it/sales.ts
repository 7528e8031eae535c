import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Stato di vendita',
  status: {
    not_for_sale: 'Non in vendita',
    available: 'Disponibile',
    reserved: 'Prenotato',
    sold: 'Venduto',
  },
  statusChanged: 'Stato impostato in data {{changeDate, date}}.',
  details: 'Dettagli della vendita',
  addDetails: 'Aggiungi prezzo, acquirente o data',
  editDetails: 'Modifica la vendita',
  price: 'Prezzo',
  currency: 'Valuta',
  saleDate: 'Data di vendita',
  buyerNote: 'Nota sull’acquirente',
  buyerNotePlaceholder: 'Nome, telefono, caparra, giorno del ritiro',
  privacy: 'Prezzi e note sull’acquirente non compaiono mai sui certificati.',
  priceIn: 'Prezzo in {{currency}}',
  title: 'Vendita',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Inserisci un prezzo in {{currency}}, ad esempio {{example}}.',
};
