import type * as english from '../en/sales';

export const sales: typeof english.sales = {
  statusTitle: 'Statut de vente',
  status: {
    not_for_sale: 'Pas à vendre',
    available: 'Disponible',
    reserved: 'Réservé',
    sold: 'Vendu',
  },
  statusChanged: 'Statut défini le {{changeDate, date}}.',
  details: 'Détails de la vente',
  addDetails: 'Ajouter un prix, un acheteur ou une date',
  editDetails: 'Modifier la vente',
  price: 'Prix',
  currency: 'Devise',
  saleDate: 'Date de vente',
  buyerNote: 'Note sur l’acheteur',
  buyerNotePlaceholder: 'Nom, téléphone, acompte, jour du départ',
  privacy: 'Les prix et les notes sur l’acheteur ne figurent jamais sur les certificats.',
  priceIn: 'Prix en {{currency}}',
  title: 'Vente',
};

export const salesFailures: typeof english.salesFailures = {
  invalidPrice: 'Saisissez un prix en {{currency}}, par exemple {{example}}.',
};
