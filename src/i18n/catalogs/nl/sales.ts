import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Verkoopstatus',
  status: {
    not_for_sale: 'Niet te koop',
    available: 'Beschikbaar',
    reserved: 'Gereserveerd',
    sold: 'Verkocht',
  },
  statusChanged: 'Status ingesteld op {{changeDate, date}}.',
  details: 'Verkoopdetails',
  addDetails: 'Prijs, koper of datum toevoegen',
  editDetails: 'Verkoopdetails bewerken',
  price: 'Prijs',
  currency: 'Valuta',
  saleDate: 'Verkocht op',
  buyerNote: 'Notitie over koper',
  buyerNotePlaceholder: 'Naam, telefoon, aanbetaling, ophaaldag',
  privacy: 'Prijzen en notities over kopers staan nooit op afstammingsbewijzen.',
  priceIn: 'Prijs in {{currency}}',
  title: 'Verkoop',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Vul een prijs in {{currency}} in, zoals {{example}}.',
};
