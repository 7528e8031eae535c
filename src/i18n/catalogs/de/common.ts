import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  ok: 'OK',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  search: 'Suchen',
  clearSearch: 'Suche löschen',
  noMatches: 'Keine Treffer',
  unknown: 'Unbekannt',
  tabs: {
    animals: 'Tiere',
    breeding: 'Zucht',
    trees: 'Stammbäume',
    settings: 'Einstellungen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben wurden nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  error: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine gespeicherten Daten sind sicher. Versuche es erneut oder starte die App neu.',
    actionTitle: 'Das hat nicht geklappt',
    loadTitle: 'Laden fehlgeschlagen',
    details: 'Technische Details',
  },
  startupFailure: {
    title: 'Deine Daten konnten nicht geöffnet werden',
    message:
      'Es wurde nichts gelöscht. Prüfe, ob auf dem Handy Speicher frei ist, und versuche es erneut. Deinstalliere die App nicht, sonst gehen deine Daten verloren.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht veraltet.',
    action: 'Zu deinen Tieren',
  },
  date: {
    dayHint: 'TT',
    monthHint: 'MM',
    yearHint: 'JJJJ',
    openCalendar: '{{label}}: im Kalender wählen',
  },
  age: {
    days_one: '{{count, number}} Tag',
    days_other: '{{count, number}} Tage',
    weeks_one: '{{count, number}} Woche',
    weeks_other: '{{count, number}} Wochen',
    months_one: '{{count, number}} Monat',
    months_other: '{{count, number}} Monate',
    years_one: '{{count, number}} Jahr',
    years_other: '{{count, number}} Jahre',
    approximate: 'etwa {{age}}',
  },
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Bitte ausfüllen.',
  invalidValue: 'Dieser Wert ist nicht zulässig.',
  invalidDate: 'Gib ein Datum im Format {{dateHint}} ein.',
  incompleteDate: 'Gib Tag, Monat und Jahr ein.',
  dateInFuture: 'Das Datum darf nicht in der Zukunft liegen.',
  tooLong: 'Verwende höchstens {{maxLength, number}} Zeichen.',
  outOfRange: 'Gib eine ganze Zahl von {{minimum, number}} bis {{maximum, number}} ein.',
  recordNotFound: 'Dieser Eintrag wurde gelöscht.',
  storageFull: 'Der Speicher ist voll, daher wurde nichts gespeichert. Gib Speicher frei und versuche es erneut.',
  printTimeout: 'Das Erstellen der PDF-Datei hat zu lange gedauert. Schließe andere Apps und versuche es erneut.',
  databaseTooNew: 'Deine Daten stammen aus einer neueren Version der App. Aktualisiere die App, um sie zu öffnen.',
  limitReached: 'Dafür brauchst du Premium.',
};
