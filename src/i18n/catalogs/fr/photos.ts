import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Autorisation requise',
  add: 'Ajouter des photos',
  sources: {
    camera: 'Prendre une photo',
    library: 'Choisir des photos',
  },
  emptyTitle: 'Pas encore de photos',
  emptyMessage: 'La photo principale apparaît dans les listes, le pedigree et les certificats.',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
  position: 'Photo {{position, number}} sur {{total, number}}',
  takenOn: 'Prise le {{takenDate, date}}',
  showMore: 'Afficher plus de photos',
  primary: 'Photo principale',
  openPrimary: 'Voir la photo {{name, withDe}}',
  setPrimary: 'Définir comme principale',
  saving: 'Enregistrement des photos…',
  unreadableTitle_one: '{{count, number}} image est illisible',
  unreadableTitle_other: '{{count, number}} images sont illisibles',
  unreadableMessage: 'Le reste de votre sélection a été ajouté.',
  deletion: {
    action: 'Supprimer la photo',
    title: 'Supprimer cette photo ?',
    message: 'Cette action est irréversible. La photothèque du téléphone n’est pas modifiée.',
  },
  reorder: {
    action: 'Réorganiser',
    title: 'Réorganiser les photos',
    hint: 'Faites glisser une photo par sa poignée. L’ordre est enregistré aussitôt.',
  },
  viewer: {
    previous: 'Photo précédente',
    next: 'Photo suivante',
    missing: 'Cette photo n’est pas sur ce téléphone. Une sauvegarde qui la contient peut la rétablir.',
  },
  remove: 'Retirer la photo {{position, number}}',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'Cette image est illisible. Choisissez-en une autre.',
  cameraDenied:
    'Pour prendre une photo, autorisez l’accès à l’appareil photo dans les réglages du téléphone. Vos photos restent sur ce téléphone.',
  libraryDenied:
    'Pour choisir des photos, autorisez-en l’accès dans les réglages du téléphone. Vos photos restent sur ce téléphone.',
};
