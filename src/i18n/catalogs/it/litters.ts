import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Cucciolate',
  detailTitle: 'Cucciolata',
  emptyTitle: 'Ancora nessuna cucciolata',
  emptyMessage: 'Registra una nascita, con o senza piano, e aggiungi tutta la prole in una volta.',
  bornCount_one: '{{count, number}} nato',
  bornCount_other: '{{count, number}} nati',
  aliveCount_one: '{{count, number}} vivo',
  aliveCount_other: '{{count, number}} vivi',
  unrecordedCount_one: '{{count, number}} non ancora registrato',
  unrecordedCount_other: '{{count, number}} non ancora registrati',
  recorded: 'Registrati',
  exporting: 'Creazione dei certificati',
  field: {
    birthDate: 'Nascita',
    bornCount: 'Nati',
    aliveCount: 'Vivi',
  },
  action: {
    record: 'Registra cucciolata',
    edit: 'Modifica cucciolata',
    addOffspring: 'Aggiungi prole',
    openPlan: 'Apri piano di accoppiamento',
    export: 'Esporta i certificati',
  },
  form: {
    increase: '{{label}}: uno in più',
    decrease: '{{label}}: uno in meno',
    createsOffspring: 'Crea le loro schede',
    offspringCount: 'Quantità',
    offspringLabel: 'Piccolo {{position, number}}: {{label}}',
    offspringHint:
      'Tieni i nomi suggeriti o scrivi i tuoi. Genitori, specie, razza e data di nascita sono già compilati.',
    existingCount_one: '{{count, number}} animale con questa madre e data è già registrato ed entra nella cucciolata.',
    existingCount_other:
      '{{count, number}} animali con questa madre e data sono già registrati ed entrano nella cucciolata.',
    lockedCount_one: 'Aggiungine ancora {{count, number}} con Premium',
    lockedCount_other: 'Aggiungine altri {{count, number}} con Premium',
    lockedHint:
      'La versione gratuita consente {{limit, number}} animali. Puoi salvare ora e aggiungere gli altri dopo.',
  },
  correction: {
    title_one: 'Aggiornare anche {{count, number}} animale?',
    title_other: 'Aggiornare anche {{count, number}} animali?',
    message: 'Gli animali di questa cucciolata possono ricevere la data o il padre corretti.',
    damMessage: 'La madre è cambiata. Gli animali che mantengono la precedente escono da questa cucciolata.',
    litterOnly: 'Solo la cucciolata',
    litterAndAnimals: 'Aggiorna animali',
  },
  deletion: {
    action: 'Elimina cucciolata',
    title: 'Eliminare questa cucciolata?',
    message: 'Numeri e note vengono eliminati. Gli animali restano nell’albero.',
  },
  history: {
    birthLitter: 'Cucciolata d’origine',
    parentLitters: 'Cucciolate come genitore',
    plans: 'Piani di accoppiamento',
    meanBorn: 'Media dei nati',
    emptyTitle: 'Ancora nessuna cucciolata o piano',
    emptyMessage: 'Qui compaiono la cucciolata d’origine di questo animale, le sue cucciolate e i suoi piani.',
  },
  planChoice: {
    title: 'È la cucciolata di {{pair}}?',
    message: 'Il piano di accoppiamento di questa coppia aspetta ancora la sua cucciolata.',
    accept: 'Aggiungi a questo piano',
    decline: 'Salva a parte',
  },
  newborn: 'Neonato',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Questo piano ha già una cucciolata.',
  birthBeforeMating: 'Non può essere prima della monta ({{matingDate, date}}).',
  aliveExceedsBorn: 'Non può superare il numero dei nati ({{bornCount, number}}).',
  animalsExceedBorn: 'I nati non possono essere meno degli animali della cucciolata ({{animalCount, number}}).',
};
