import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Preparazione del file…',
  share: 'Condividi file',
  spreadsheet: {
    action: 'Esporta foglio di calcolo',
    filtered: 'Filtro attuale',
    fileType: 'Tipo di file',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Per Excel, Numbers e Fogli Google',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Per altri programmi di allevamento',
    },
    contents:
      'Include genitori, etichette, campi personalizzati, prezzi, note sull’acquirente e note private. Foto, piani e cucciolate sono solo nel backup.',
  },
  pedigreeFile: {
    action: 'Invia il pedigree a un acquirente',
    title: 'File del pedigree',
    ancestorCount_one: 'Con {{count, number}} antenato',
    ancestorCount_other: 'Con {{count, number}} antenati',
    complete: {
      title: 'Tutte le generazioni registrate',
      hint: 'Gli antenati che l’acquirente ha già vengono riconosciuti, così la consanguineità resta esatta.',
    },
    private: {
      title: 'Niente di privato',
      hint: 'Solo ciò che compare sul certificato. Niente prezzi, etichette o note.',
    },
    direct: {
      title: 'Nessun account',
      hint: 'L’acquirente salva il file e lo importa in questa app, come un foglio di calcolo.',
    },
  },
  buyer: {
    title: 'Per l’acquirente',
    certificateHint: 'Un PDF da stampare e firmare',
    fileHint: 'Tutti gli antenati, pronti da importare',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Un file Excel contiene al massimo {{maxRowCount, number}} animali. Scegli CSV o filtra prima l’elenco.',
};
