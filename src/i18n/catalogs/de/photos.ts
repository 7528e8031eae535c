import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Berechtigung nötig',
  add: 'Fotos hinzufügen',
  sources: {
    camera: 'Foto aufnehmen',
    library: 'Fotos auswählen',
  },
  emptyTitle: 'Noch keine Fotos',
  emptyMessage: 'Das Hauptfoto erscheint in Listen, in der Ahnentafel und im PDF.',
  count_one: '{{count, number}} Foto',
  count_other: '{{count, number}} Fotos',
  position: 'Foto {{position, number}} von {{total, number}}',
  takenOn: 'Vom {{takenDate, date}}',
  showMore: 'Mehr Fotos anzeigen',
  primary: 'Hauptfoto',
  openPrimary: 'Foto von {{name}} ansehen',
  setPrimary: 'Als Hauptfoto',
  saving: 'Fotos werden gespeichert …',
  unreadableTitle_one: '{{count, number}} Bild war nicht lesbar',
  unreadableTitle_other: '{{count, number}} Bilder waren nicht lesbar',
  unreadableMessage: 'Der Rest deiner Auswahl wurde hinzugefügt.',
  deletion: {
    action: 'Foto löschen',
    title: 'Dieses Foto löschen?',
    message: 'Das lässt sich nicht rückgängig machen. Die Fotomediathek des Handys bleibt unverändert.',
  },
  reorder: {
    action: 'Sortieren',
    title: 'Fotos sortieren',
    hint: 'Ziehe ein Foto am Griff. Die Reihenfolge wird sofort gespeichert.',
  },
  viewer: {
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    missing: 'Dieses Foto ist nicht auf diesem Handy. Ein Backup, das es enthält, bringt es zurück.',
  },
  remove: 'Foto {{position, number}} entfernen',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'Dieses Bild konnte nicht gelesen werden. Wähle ein anderes.',
  cameraDenied:
    'Erlaube dieser App in den Einstellungen des Handys den Zugriff auf die Kamera. Deine Fotos bleiben auf diesem Handy.',
  libraryDenied:
    'Erlaube dieser App in den Einstellungen des Handys den Zugriff auf Fotos. Deine Fotos bleiben auf diesem Handy.',
};
