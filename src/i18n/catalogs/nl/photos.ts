import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Toestemming nodig',
  add: 'Foto’s toevoegen',
  sources: {
    camera: 'Foto maken',
    library: 'Foto’s kiezen',
  },
  emptyTitle: 'Nog geen foto’s',
  emptyMessage: 'De hoofdfoto staat in lijsten, in de afstamming en op afstammingsbewijzen.',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} foto’s',
  position: 'Foto {{position, number}} van {{total, number}}',
  takenOn: 'Gemaakt op {{takenDate, date}}',
  showMore: 'Meer foto’s tonen',
  primary: 'Hoofdfoto',
  openPrimary: 'Foto van {{name}} bekijken',
  setPrimary: 'Als hoofdfoto',
  saving: 'Foto’s opslaan…',
  unreadableTitle_one: '{{count, number}} afbeelding was onleesbaar',
  unreadableTitle_other: '{{count, number}} afbeeldingen waren onleesbaar',
  unreadableMessage: 'De rest van je selectie is toegevoegd.',
  deletion: {
    action: 'Foto verwijderen',
    title: 'Deze foto verwijderen?',
    message: 'Dit kan niet ongedaan worden gemaakt. De fotobibliotheek van de telefoon verandert niet.',
  },
  reorder: {
    action: 'Ordenen',
    title: 'Foto’s ordenen',
    hint: 'Sleep een foto aan de greep. De volgorde wordt meteen opgeslagen.',
  },
  viewer: {
    previous: 'Vorige foto',
    next: 'Volgende foto',
    missing: 'Deze foto staat niet op deze telefoon. Een back-up waarin ze staat kan haar terugzetten.',
  },
  remove: 'Foto {{position, number}} verwijderen',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'Deze afbeelding kon niet worden gelezen. Kies een andere.',
  cameraDenied:
    'Geef deze app in de instellingen van de telefoon toegang tot de camera. Je foto’s blijven op deze telefoon.',
  libraryDenied:
    'Geef deze app in de instellingen van de telefoon toegang tot je foto’s. Je foto’s blijven op deze telefoon.',
};
