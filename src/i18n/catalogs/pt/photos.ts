import type * as english from '../en/photos';

export const photos: typeof english.photos = {
  deniedTitle: 'Permissão necessária',
  add: 'Adicionar fotos',
  sources: {
    camera: 'Tirar foto',
    library: 'Escolher fotos',
  },
  emptyTitle: 'Ainda não há fotos',
  emptyMessage: 'A foto principal aparece nas listas, no pedigree e nos certificados.',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} fotos',
  position: 'Foto {{position, number}} de {{total, number}}',
  takenOn: 'Tirada em {{takenDate, date}}',
  showMore: 'Mostrar mais fotos',
  primary: 'Foto principal',
  openPrimary: 'Ver a foto de {{name}}',
  setPrimary: 'Usar como principal',
  saving: 'Salvando fotos…',
  unreadableTitle_one: 'Não foi possível ler {{count, number}} imagem',
  unreadableTitle_other: 'Não foi possível ler {{count, number}} imagens',
  unreadableMessage: 'O restante da sua seleção foi adicionado.',
  deletion: {
    action: 'Excluir foto',
    title: 'Excluir esta foto?',
    message: 'Isso não pode ser desfeito. A galeria do celular não muda.',
  },
  reorder: {
    action: 'Reordenar',
    title: 'Reordenar fotos',
    hint: 'Arraste uma foto pela alça. A ordem é salva na hora.',
  },
  viewer: {
    previous: 'Foto anterior',
    next: 'Próxima foto',
    missing: 'Esta foto não está neste celular. Um backup que a contenha pode recuperá-la.',
  },
  remove: 'Remover a foto {{position, number}}',
};

export const photosFailures: typeof english.photosFailures = {
  unreadablePhoto: 'Não foi possível ler esta imagem. Escolha outra.',
  cameraDenied:
    'Para tirar uma foto, permita o acesso à câmera nos ajustes do celular. Suas fotos ficam neste celular.',
  libraryDenied: 'Para escolher fotos, permita o acesso a elas nos ajustes do celular. Suas fotos ficam neste celular.',
};
