import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Toevoegen',
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Klaar',
  edit: 'Bewerken',
  ok: 'OK',
  retry: 'Opnieuw proberen',
  save: 'Opslaan',
  search: 'Zoeken',
  clearSearch: 'Zoekopdracht wissen',
  noMatches: 'Geen resultaten',
  unknown: 'Onbekend',
  tabs: {
    animals: 'Dieren',
    breeding: 'Fokken',
    trees: 'Stambomen',
    settings: 'Instellingen',
  },
  discard: {
    title: 'Wijzigingen weggooien?',
    message: 'Wat je hebt ingevuld is niet opgeslagen.',
    confirm: 'Weggooien',
    cancel: 'Verder bewerken',
  },
  error: {
    title: 'Er ging iets mis',
    message: 'Je opgeslagen gegevens zijn veilig. Probeer het opnieuw of open de app opnieuw.',
    actionTitle: 'Dat is niet gelukt',
    loadTitle: 'Laden is niet gelukt',
    details: 'Technische details',
  },
  startupFailure: {
    title: 'Je gegevens konden niet worden geopend',
    message:
      'Er is niets verwijderd. Controleer of de telefoon vrije ruimte heeft en probeer het opnieuw. Verwijder de app niet: dan ben je je gegevens kwijt.',
  },
  notFound: {
    title: 'Deze pagina bestaat niet',
    message: 'De link is misschien verouderd.',
    action: 'Naar je dieren',
  },
  date: {
    dayHint: 'DD',
    monthHint: 'MM',
    yearHint: 'JJJJ',
    openCalendar: '{{label}}: kiezen in de kalender',
  },
  age: {
    days_one: '{{count, number}} dag',
    days_other: '{{count, number}} dagen',
    weeks_one: '{{count, number}} week',
    weeks_other: '{{count, number}} weken',
    months_one: '{{count, number}} maand',
    months_other: '{{count, number}} maanden',
    years_one: '{{count, number}} jaar',
    years_other: '{{count, number}} jaar',
    approximate: 'ongeveer {{age}}',
  },
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Vul dit in.',
  invalidValue: 'Deze waarde is niet geldig.',
  invalidDate: 'Vul een datum in als {{dateHint}}.',
  incompleteDate: 'Vul dag, maand en jaar in.',
  dateInFuture: 'Deze datum mag niet in de toekomst liggen.',
  tooLong: 'Gebruik maximaal {{maxLength, number}} tekens.',
  outOfRange: 'Vul een heel getal in van {{minimum, number}} tot en met {{maximum, number}}.',
  recordNotFound: 'Dit item is verwijderd.',
  storageFull: 'De opslag is vol, dus er is niets opgeslagen. Maak ruimte vrij en probeer het opnieuw.',
  printTimeout: 'Het maken van de pdf duurde te lang. Sluit andere apps en probeer het opnieuw.',
  databaseTooNew: 'Je gegevens zijn opgeslagen door een nieuwere versie van de app. Werk de app bij om ze te openen.',
  limitReached: 'Hiervoor heb je Premium nodig.',
};
