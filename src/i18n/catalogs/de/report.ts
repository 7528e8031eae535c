import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Bestandsliste',
  saleList: 'Abgabeliste',
  linkHint: 'Eine Liste aller Tiere oder der abzugebenden',
  preview: 'Vorschau der ersten Seite',
  scope: {
    title: 'Tiere',
    filter: 'Aktueller Filter',
    tree: 'Ganzer Stammbaum',
  },
  private: {
    title: 'Private Angaben',
    footnote:
      'Werden nur gedruckt, wenn du sie für dieses PDF einschaltest. Notizen enden nach {{maxLength, number}} Zeichen.',
    price: 'Preise',
    tags: 'Tags',
    buyerNote: 'Käufernotizen',
    notes: 'Private Notizen',
  },
  column: {
    animal: 'Tier',
    breed: 'Rasse, Farbe',
    birth: 'Geboren',
    parents: 'Vater × Mutter',
    status: 'Status',
  },
  pageNumber: 'Seite {{pageNumber, number}} von {{pageCount, number}}',
  photosOmitted: 'Bei mehr als {{limit, number}} Tieren entfallen die Fotos.',
  creating: 'PDF wird erstellt',
  creatingHint: 'Lass die App so lange geöffnet.',
};

export const reportFailures: typeof english.reportFailures = {
  reportEmpty: 'Es gibt kein passendes Tier. Wähle unten andere Tiere.',
  reportTooLarge: 'Ein PDF fasst bis zu {{limit, number}} Tiere. Filtere die Tierliste und exportiere sie in Teilen.',
};
