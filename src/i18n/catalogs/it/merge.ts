import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Trova duplicati',
    title: 'Possibili duplicati',
    hint: 'Un antenato registrato due volte nasconde la consanguineità.',
    reason: {
      registrationNo: 'Stesso numero di registro',
      name: 'Stesso nome',
      prefixedName: 'Nome simile',
    },
    compare: 'Confronta',
    emptyTitle: 'Nessun duplicato trovato',
    emptyMessage: 'Se ne conosci uno, apri l’animale e scegli «Unisci a un duplicato».',
  },
  menuAction: 'Unisci a un duplicato',
  pickerTitle: 'Scegli il duplicato',
  title: 'Unisci',
  submit: 'Unisci in un solo animale',
  offspringCount_one: '{{count, number}} figlio',
  offspringCount_other: '{{count, number}} figli',
  conflicts: 'Scegli cosa tenere',
  conflictsHint: 'L’altro valore viene scritto nelle note.',
  agreements: 'Nessun conflitto',
  carriedOver: 'Prole, foto, etichette, note, piani e cucciolate di entrambi vengono conservati.',
  confirmTitle: 'Unire queste due schede?',
  noteHeading: 'Da un duplicato unito in data {{mergeDate, date}}:',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible:
    '{{firstName}} e {{secondName}} devono essere due animali della stessa specie nello stesso albero.',
  mergeAncestor: '{{firstName}} e {{secondName}} non possono essere lo stesso animale: uno discende dall’altro.',
  mergeMates: '{{firstName}} e {{secondName}} non possono essere lo stesso animale: risultano come coppia.',
};
