import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Aggiungi',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fine',
  edit: 'Modifica',
  ok: 'OK',
  retry: 'Riprova',
  save: 'Salva',
  search: 'Cerca',
  clearSearch: 'Cancella ricerca',
  noMatches: 'Nessun risultato',
  unknown: 'Sconosciuto',
  tabs: {
    animals: 'Animali',
    breeding: 'Allevamento',
    trees: 'Alberi',
    settings: 'Impostazioni',
  },
  discard: {
    title: 'Scartare le modifiche?',
    message: 'I dati inseriti non sono stati salvati.',
    confirm: 'Scarta',
    cancel: 'Continua',
  },
  error: {
    title: 'Qualcosa è andato storto',
    message: 'I dati salvati sono al sicuro. Riprova oppure riapri l’app.',
    actionTitle: 'Operazione non riuscita',
    loadTitle: 'Caricamento non riuscito',
    details: 'Dettagli tecnici',
  },
  startupFailure: {
    title: 'Impossibile aprire i tuoi dati',
    message:
      'Non è stato eliminato nulla. Verifica che il telefono abbia spazio libero, poi riprova. Non disinstallare l’app: perderesti i tuoi dati.',
  },
  notFound: {
    title: 'Questa pagina non esiste',
    message: 'Il link potrebbe non essere più valido.',
    action: 'Vai ai tuoi animali',
  },
  date: {
    dayHint: 'GG',
    monthHint: 'MM',
    yearHint: 'AAAA',
    openCalendar: '{{label}}: scegli dal calendario',
  },
  age: {
    days_one: '{{count, number}} giorno',
    days_other: '{{count, number}} giorni',
    weeks_one: '{{count, number}} settimana',
    weeks_other: '{{count, number}} settimane',
    months_one: '{{count, number}} mese',
    months_other: '{{count, number}} mesi',
    years_one: '{{count, number}} anno',
    years_other: '{{count, number}} anni',
    approximate: 'circa {{age}}',
  },
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Compila questo campo.',
  invalidValue: 'Questo valore non è valido.',
  invalidDate: 'Inserisci una data nel formato {{dateHint}}.',
  incompleteDate: 'Inserisci giorno, mese e anno.',
  dateInFuture: 'La data non può essere nel futuro.',
  tooLong: 'Usa al massimo {{maxLength, number}} caratteri.',
  outOfRange: 'Inserisci un numero intero da {{minimum, number}} a {{maximum, number}}.',
  recordNotFound: 'Questa scheda è stata eliminata.',
  storageFull: 'La memoria è piena e non è stato salvato nulla. Libera spazio e riprova.',
  printTimeout: 'La creazione del PDF ha richiesto troppo tempo. Chiudi le altre app e riprova.',
  databaseTooNew: 'I tuoi dati sono stati salvati da una versione più recente dell’app. Aggiornala per aprirli.',
  limitReached: 'Serve Premium.',
};
