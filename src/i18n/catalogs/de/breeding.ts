import type * as english from '../en/breeding';

export const breeding: typeof english.breeding = {
  activeCount_one: '{{count, number}} aktiver Plan',
  activeCount_other: '{{count, number}} aktive Pläne',
  lists: {
    active: 'Aktiv',
    litters: 'Würfe',
    finished: 'Beendet',
  },
  agenda: {
    thisWeek: 'Diese Woche',
    later: 'Später',
    emptyTitle: 'Keine aktiven Zuchtpläne',
    emptyMessage: 'Plane eine Verpaarung, zähle die Tage bis zur Geburt und sieh, was jede Woche ansteht.',
  },
  finished: {
    emptyTitle: 'Keine beendeten Zuchtpläne',
    emptyMessage: 'Pläne mit Wurf sowie erfolglose und abgebrochene Pläne bleiben hier samt Tagebuch erhalten.',
  },
  status: {
    planned: 'Geplant',
    mated: 'Gedeckt',
    pregnant: 'Trächtig',
    delivered: 'Geworfen',
    failed: 'Erfolglos',
    cancelled: 'Abgebrochen',
    overdue: 'Überfällig',
  },
  mating: {
    notYet: 'Noch nicht gedeckt',
    none: 'Kein Deckdatum',
    plannedFor: 'Geplant für {{date}}',
    matedOn: 'Gedeckt {{date}}',
    dated: 'Deckdatum {{date}}',
  },
  due: {
    today: 'Termin heute',
    future: 'Termin {{date}}',
    past: 'Termin war {{date}}',
    inDays_one: 'Termin in {{count, number}} Tag',
    inDays_other: 'Termin in {{count, number}} Tagen',
    overdueDays_one: '{{count, number}} Tag überfällig',
    overdueDays_other: '{{count, number}} Tage überfällig',
  },
  countdown: {
    remaining_one: 'Tag übrig',
    remaining_other: 'Tage übrig',
    overdue_one: 'Tag überfällig',
    overdue_other: 'Tage überfällig',
    day: 'Tag {{elapsedDays, number}} von {{gestationDays, number}}',
  },
  timeline: {
    today: 'Heute',
    yesterday: 'Gestern',
    noDate: 'Offen',
    late: 'Überfällig · {{date}}',
  },
  field: {
    matingDate: 'Deckdatum',
    gestationDays: 'Tragzeit in Tagen',
    dueDate: 'Wurftermin',
  },
  form: {
    newTitle: 'Neuer Plan',
    editTitle: 'Plan ändern',
    dates: 'Termine',
    gestationHint:
      'Standard für {{speciesName}}: {{gestationDays, number}}. Eine andere Zahl gilt nur für diesen Plan.',
    firstGestationHint:
      'Gib die Tage vom Decken bis zur Geburt ein. Sie werden als Standard für {{speciesName}} gespeichert.',
  },
  action: {
    add: 'Verpaarung planen',
    recordMating: 'Deckakt eintragen',
    confirmPregnancy: 'Trächtigkeit bestätigen',
    repeat: 'Paar erneut planen',
  },
  finish: {
    failed: {
      action: 'Als erfolglos markieren',
      title: 'Plan als erfolglos markieren?',
    },
    cancelled: {
      action: 'Plan abbrechen',
      title: 'Diesen Plan abbrechen?',
    },
    message:
      'Er wandert samt Tagebuch zu „Beendet“ und lässt sich nicht wieder öffnen. Du kannst das Paar erneut planen.',
    keep: 'Aktiv lassen',
  },
  deletion: {
    action: 'Plan löschen',
    title: 'Diesen Plan löschen?',
    notes_one: '{{count, number}} Tagebuchnotiz wird gelöscht.',
    notes_other: '{{count, number}} Tagebuchnotizen werden gelöscht.',
    litter: 'Der Wurf und seine Tiere bleiben erhalten.',
  },
  journal: {
    title: 'Tagebuch',
    add: 'Notiz hinzufügen',
    newTitle: 'Neue Notiz',
    editTitle: 'Notiz ändern',
    text: 'Notiz',
    date: 'Datum',
    emptyTitle: 'Erste Notiz schreiben',
    examples: 'Appetit, Gewicht, Verhalten, Tierarzt',
    lockedTitle: 'Notizen sind gesperrt',
    lockedMessage: 'Mit Premium schreibst du datierte Notizen.',
    delete: 'Notiz löschen',
    deleteTitle: 'Diese Notiz löschen?',
  },
  reminders: {
    title: 'Erinnerungen',
    hint: 'Am Morgen des Wurftermins und jedes Meilensteins',
    channelName: 'Zuchterinnerungen',
    blockedTitle: 'Mitteilungen sind aus',
    blockedMessage: 'Erinnerungen erreichen dich erst, wenn du Mitteilungen für diese App erlaubst.',
    allow: 'Mitteilungen erlauben',
    body: {
      mating: 'Die Verpaarung ist für heute geplant.',
      due: 'Heute ist der Wurftermin.',
      milestone: 'Heute: {{label}}',
    },
  },
  milestones: {
    title: 'Meilensteine',
    manage: 'Meilensteine ändern',
    add: 'Meilenstein hinzufügen',
    addStarters: 'Diese Meilensteine übernehmen',
    newTitle: 'Neuer Meilenstein',
    editTitle: 'Meilenstein ändern',
    emptyTitle: 'Noch keine Meilensteine',
    explanation: 'Jeder Plan und Wurf dieser Tierart zeigt die Meilensteine mit Datum zum Abhaken.',
    label: 'Aufgabe',
    anchorLabel: 'Gezählt ab',
    anchor: {
      mating: 'Nach dem Decken',
      birth: 'Nach der Geburt',
    },
    offset: {
      mating: 'Tag {{dayOffset, number}} nach dem Decken',
      birth: 'Tag {{dayOffset, number}} nach der Geburt',
    },
    dayOffset: 'Anzahl der Tage',
    day: 'Tag {{dayOffset, number}}',
    delete: 'Meilenstein löschen',
    deleteMessage: 'Er wird aus allen Plänen und Würfen dieser Tierart entfernt.',
    starter: {
      pregnancyCheck: 'Trächtigkeitskontrolle',
      nestBox: 'Wurfkiste einsetzen',
      weaning: 'Absetzen',
    },
  },
};

export const breedingFailures: typeof english.breedingFailures = {
  invalidPlanTransition: 'Dieser Schritt ist im aktuellen Status des Plans nicht möglich.',
  parentsFollowLitter: 'Dieser Plan hat einen Wurf. Ändere die Eltern im Wurf, der Plan übernimmt sie.',
  damRequired: 'Wähle die Mutter.',
  pairedInOtherTree: '{{parentName}} gehört zu einem anderen Stammbaum.',
  damDiedBeforeMating: 'Darf nicht nach dem Tod der Mutter {{parentName}} liegen ({{deathDate, date}}).',
  matingAfterBirth: 'Darf nicht nach der Geburt des Wurfs liegen ({{birthDate, date}}).',
};
