import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Dierenoverzicht',
  saleList: 'Verkooplijst',
  linkHint: 'Een lijst van al je dieren, of van de dieren die te koop zijn',
  preview: 'Voorbeeld van de eerste pagina',
  scope: {
    title: 'Dieren',
    filter: 'Huidig filter',
    tree: 'Hele stamboom',
  },
  private: {
    title: 'Privégegevens',
    footnote:
      'Worden alleen afgedrukt als je ze voor deze pdf aanzet. Notities stoppen na {{maxLength, number}} tekens.',
    price: 'Prijzen',
    tags: 'Labels',
    buyerNote: 'Notities over kopers',
    notes: 'Privénotities',
  },
  column: {
    animal: 'Dier',
    breed: 'Ras, kleur',
    birth: 'Geboren',
    parents: 'Vader × moeder',
    status: 'Status',
  },
  pageNumber: 'Pagina {{pageNumber, number}} van {{pageCount, number}}',
  photosOmitted: 'Bij meer dan {{limit, number}} dieren worden foto’s weggelaten.',
  creating: 'Pdf wordt gemaakt',
  creatingHint: 'Houd de app open tot het klaar is.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'Er is geen dier om te tonen. Kies hieronder andere dieren.',
  reportTooLarge: 'Eén pdf bevat maximaal {{limit, number}} dieren. Filter de lijst en exporteer die in delen.',
};
