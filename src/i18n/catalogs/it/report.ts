import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Elenco degli animali',
  saleList: 'Elenco di vendita',
  linkHint: 'Tutti i tuoi animali, o quelli in vendita',
  preview: 'Anteprima della prima pagina',
  scope: {
    title: 'Animali',
    filter: 'Filtro attuale',
    tree: 'Tutto l’albero',
  },
  private: {
    title: 'Dati privati',
    footnote: 'Stampati solo se li attivi per questo PDF. Le note sono tagliate dopo {{maxLength, number}} caratteri.',
    price: 'Prezzi',
    tags: 'Etichette',
    buyerNote: 'Note sull’acquirente',
    notes: 'Note private',
  },
  column: {
    animal: 'Animale',
    breed: 'Razza, colore',
    birth: 'Nascita',
    parents: 'Padre × madre',
    status: 'Stato',
  },
  pageNumber: 'Pagina {{pageNumber, number}} di {{pageCount, number}}',
  photosOmitted: 'Le foto sono omesse oltre i {{limit, number}} animali.',
  creating: 'Creazione del PDF',
  creatingHint: 'Tieni aperta l’app fino al termine.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'Nessun animale da elencare. Scegli altri animali qui sotto.',
  reportTooLarge: 'Un PDF contiene fino a {{limit, number}} animali. Filtra l’elenco ed esportalo in più parti.',
};
