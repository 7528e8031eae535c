import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Se necesita permiso',
  add: 'Añadir fotos',
  sources: {
    camera: 'Hacer una foto',
    library: 'Elegir fotos',
  },
  emptyTitle: 'Aún no hay fotos',
  emptyMessage: 'La foto principal aparece en las listas, el pedigrí y los certificados.',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} fotos',
  position: 'Foto {{position, number}} de {{total, number}}',
  takenOn: 'Tomada el {{takenDate, date}}',
  showMore: 'Mostrar más fotos',
  primary: 'Foto principal',
  openPrimary: 'Ver la foto de {{name}}',
  setPrimary: 'Usar como principal',
  saving: 'Guardando fotos…',
  unreadableTitle_one: 'No se ha podido leer {{count, number}} imagen',
  unreadableTitle_other: 'No se han podido leer {{count, number}} imágenes',
  unreadableMessage: 'Se ha añadido el resto de tu selección.',
  deletion: {
    action: 'Eliminar foto',
    title: '¿Eliminar esta foto?',
    message: 'No se puede deshacer. La galería del teléfono no cambia.',
  },
  reorder: {
    action: 'Reordenar',
    title: 'Reordenar fotos',
    hint: 'Arrastra una foto por su icono lateral. El orden se guarda al instante.',
  },
  viewer: {
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    missing: 'Esta foto no está en este teléfono. Una copia de seguridad que la contenga puede recuperarla.',
  },
  remove: 'Quitar la foto {{position, number}}',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'No se ha podido leer esta imagen. Elige otra.',
  cameraDenied:
    'Para hacer una foto, permite el acceso a la cámara en los ajustes del teléfono. Tus fotos se quedan en este teléfono.',
  libraryDenied:
    'Para elegir fotos, permite el acceso a ellas en los ajustes del teléfono. Tus fotos se quedan en este teléfono.',
};
