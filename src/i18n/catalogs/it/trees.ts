import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Aggiungi albero',
  active: 'Attivo',
  treeCount_one: '{{count, number}} albero',
  treeCount_other: '{{count, number}} alberi',
  openHint: 'Mostra gli animali di questo albero',
  switcherTitle: 'I tuoi alberi',
  unlimited: 'Alberi illimitati',
  empty: {
    title: 'Ancora nessun albero',
    message: 'Un albero raccoglie gli animali di una linea o di una specie, con tutti i loro antenati.',
    action: 'Crea un albero',
  },
  upgrade: {
    title: 'Più di una linea?',
    message: 'Con Premium ogni linea o specie ha il suo albero.',
  },
  form: {
    title: 'Nuovo albero',
    name: 'Nome dell’albero',
    namePlaceholder: 'es. La mia linea',
    species: 'Quali animali allevi?',
    moreSpecies: 'Altre',
  },
  delete: {
    label: 'Elimina {{name}}',
    title: 'Elimina albero',
    warningTitle: 'L’operazione è irreversibile',
    warning_one:
      'Verrà eliminato anche {{count, number}} animale, con tutte le foto, i piani di accoppiamento e le cucciolate.',
    warning_other:
      'Verranno eliminati anche i suoi {{count, number}} animali, con tutte le foto, i piani di accoppiamento e le cucciolate.',
    warningWithoutAnimals:
      'Questo albero non contiene animali. Verranno eliminati anche eventuali piani di accoppiamento e cucciolate.',
    instruction: 'Per confermare, scrivi «{{name}}».',
  },
  edit: {
    label: 'Modifica {{name}}',
    title: 'Modifica albero',
    defaults: 'Per i nuovi animali',
    defaultsHint: 'Gli animali già presenti in questo albero mantengono la loro specie.',
  },
};
