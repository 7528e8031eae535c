import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Serve l’autorizzazione',
  add: 'Aggiungi foto',
  sources: {
    camera: 'Scatta una foto',
    library: 'Scegli le foto',
  },
  emptyTitle: 'Ancora nessuna foto',
  emptyMessage: 'La foto principale compare negli elenchi, nel pedigree e nei certificati.',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} foto',
  position: 'Foto {{position, number}} di {{total, number}}',
  takenOn: 'Scattata: {{takenDate, date}}',
  showMore: 'Mostra altre foto',
  primary: 'Foto principale',
  openPrimary: 'Guarda la foto di {{name}}',
  setPrimary: 'Usa come principale',
  saving: 'Salvataggio delle foto…',
  unreadableTitle_one: '{{count, number}} immagine è illeggibile',
  unreadableTitle_other: '{{count, number}} immagini sono illeggibili',
  unreadableMessage: 'Il resto della selezione è stato aggiunto.',
  deletion: {
    action: 'Elimina foto',
    title: 'Eliminare questa foto?',
    message: 'L’operazione è irreversibile. La galleria del telefono non cambia.',
  },
  reorder: {
    action: 'Riordina',
    title: 'Riordina le foto',
    hint: 'Trascina una foto dalla maniglia. L’ordine viene salvato subito.',
  },
  viewer: {
    previous: 'Foto precedente',
    next: 'Foto successiva',
    missing: 'Questa foto non è su questo telefono. Un backup che la contiene può ripristinarla.',
  },
  remove: 'Rimuovi la foto {{position, number}}',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'Impossibile leggere questa immagine. Scegline un’altra.',
  cameraDenied:
    'Per scattare una foto, consenti l’accesso alla fotocamera nelle impostazioni del telefono. Le tue foto restano su questo telefono.',
  libraryDenied:
    'Per scegliere le foto, consentine l’accesso nelle impostazioni del telefono. Le tue foto restano su questo telefono.',
};
