import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Verkaufsstatus',
  status: {
    not_for_sale: 'Unverkäuflich',
    available: 'Abzugeben',
    reserved: 'Reserviert',
    sold: 'Verkauft',
  },
  statusChanged: 'Status gesetzt am {{changeDate, date}}.',
  details: 'Verkaufsdaten',
  addDetails: 'Preis, Käufer oder Datum eintragen',
  editDetails: 'Verkaufsdaten bearbeiten',
  price: 'Preis',
  currency: 'Währung',
  saleDate: 'Verkauft am',
  buyerNote: 'Käufernotiz',
  buyerNotePlaceholder: 'Name, Telefon, Anzahlung, Abholtag',
  privacy: 'Preise und Käufernotizen stehen nie auf Ahnentafeln.',
  priceIn: 'Preis in {{currency}}',
  title: 'Verkauf',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Gib einen Preis in {{currency}} ein, z. B. {{example}}.',
};
