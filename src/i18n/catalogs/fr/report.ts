import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Inventaire de l’élevage',
  saleList: 'Liste de vente',
  linkHint: 'La liste de tous vos animaux, ou de ceux à vendre',
  preview: 'Aperçu de la première page',
  scope: {
    title: 'Animaux',
    filter: 'Filtre actuel',
    tree: 'Tout l’arbre',
  },
  private: {
    title: 'Données privées',
    footnote:
      'Imprimées seulement si vous les activez pour ce PDF. Les notes sont coupées après {{maxLength, number}} caractères.',
    price: 'Prix',
    tags: 'Étiquettes',
    buyerNote: 'Notes sur l’acheteur',
    notes: 'Notes privées',
  },
  column: {
    animal: 'Animal',
    breed: 'Race, couleur',
    birth: 'Naissance',
    parents: 'Père × mère',
    status: 'Statut',
  },
  pageNumber: 'Page {{pageNumber, number}} sur {{pageCount, number}}',
  photosOmitted: 'Les photos sont omises au-delà de {{limit, number}} animaux.',
  creating: 'Création du PDF',
  creatingHint: 'Gardez l’application ouverte jusqu’à la fin.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'Aucun animal à lister. Choisissez d’autres animaux ci-dessous.',
  reportTooLarge:
    'Un PDF contient jusqu’à {{limit, number}} animaux. Filtrez la liste, puis exportez-la en plusieurs fois.',
};
