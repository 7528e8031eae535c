import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Dubletten finden',
    title: 'Mögliche Dubletten',
    hint: 'Ein doppelt erfasster Ahne verdeckt Inzucht.',
    reason: {
      registrationNo: 'Gleiche Zuchtbuch-Nr.',
      name: 'Gleicher Name',
      prefixedName: 'Ähnlicher Name',
    },
    compare: 'Vergleichen',
    emptyTitle: 'Keine Dubletten gefunden',
    emptyMessage: 'Wenn du eine kennst, öffne das Tier und wähle „Mit Dublette zusammenführen“.',
  },
  menuAction: 'Mit Dublette zusammenführen',
  pickerTitle: 'Dublette wählen',
  title: 'Zusammenführen',
  submit: 'Tiere zusammenführen',
  offspringCount_one: '{{count, number}} Nachkomme',
  offspringCount_other: '{{count, number}} Nachkommen',
  conflicts: 'Wähle, was gilt',
  conflictsHint: 'Der andere Wert kommt in die Notizen.',
  agreements: 'Ohne Widerspruch',
  carriedOver: 'Nachkommen, Fotos, Tags, Notizen, Zuchtpläne und Würfe beider Tiere bleiben erhalten.',
  confirmTitle: 'Beide Einträge zusammenführen?',
  noteHeading: 'Aus einer am {{mergeDate, date}} zusammengeführten Dublette:',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible: '{{firstName}} und {{secondName}} müssen zwei Tiere derselben Tierart im selben Stammbaum sein.',
  mergeAncestor: '{{firstName}} und {{secondName}} können nicht dasselbe Tier sein, weil eines vom anderen abstammt.',
  mergeMates: '{{firstName}} und {{secondName}} können nicht dasselbe Tier sein, weil sie als Zuchtpaar erfasst sind.',
};
