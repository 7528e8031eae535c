import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificato genealogico',
  plannedLitterHeading: 'Pedigree di una cucciolata prevista',
  statement: 'Dichiaro che, per quanto a mia conoscenza, questo pedigree è corretto.',
  plannedLitterStatement: 'Questa cucciolata è prevista e non è ancora nata.',
  issuerNote: 'Rilasciato dall’allevatore, non da un libro genealogico.',
  soldTo: 'Acquirente',
  preparedFor: 'Preparato per',
  signature: 'Firma',
  date: 'Data',
  grandparents: {
    sire: 'Nonno',
    dam: 'Nonna',
  },
  ancestor: {
    registrationNo: 'Reg.',
    born: 'Nascita',
    died: 'Morte',
  },
  export: {
    title: 'Certificato',
    preview: 'Anteprima del certificato di {{name}}',
    knownAncestors: 'Antenati noti: {{knownCount, number}} su {{totalCount, number}}',
    generations: 'Generazioni',
    detailHints: {
      generation3: 'Ogni antenato compare con tutti i dati.',
      generation4: 'La generazione 4 riporta nome e numero di registro.',
      generation5: 'La generazione 5 riporta solo il nome.',
    },
    paperSize: 'Formato carta',
    paperSizes: {
      a4: 'A4',
      letter: 'Lettera USA',
    },
    share: 'Condividi PDF',
    sharing: 'Creazione del PDF…',
    overflowTitle: 'Troppo testo per una pagina',
    overflowMessage: 'Scegli meno generazioni o accorcia le razze, i colori e i campi personalizzati più lunghi.',
    fallbackFileName: 'Pedigree',
    printsCoi: 'Stampa la consanguineità (COI)',
    coiHint: '{{coi}}, su tutte le generazioni registrate',
    incompleteTitle_one: 'Mancano dati per {{count, number}} animale',
    incompleteTitle_other: 'Mancano dati per {{count, number}} animali',
    incompleteMessage: 'Un libro genealogico può rifiutare un pedigree incompleto. Tocca un animale per completarlo.',
    missingFields: 'Manca: {{labels}}',
    showAllIncomplete: 'Mostra tutti ({{total, number}})',
    coiUnknown: 'Dati insufficienti per stamparla qui',
  },
  profile: {
    title: 'Profilo allevatore',
    emptyHint: 'Aggiungi il tuo nome e i tuoi recapiti',
    hint: 'Compare in alto su ogni certificato. Ometti ciò che preferisci non condividere.',
    kennelName: 'Nome dell’allevamento o affisso',
    breederName: 'Il tuo nome',
    breederAddress: 'Indirizzo',
    breederContact: 'Telefono, e-mail o sito web',
    addLogo: 'Aggiungi logo',
    changeLogo: 'Cambia logo',
    removeLogo: 'Rimuovi logo',
    logoHint: 'Un’immagine quadrata rende meglio',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'Il certificato di {{name}} ha troppo testo per una pagina. Esportalo da solo, con meno generazioni.',
};
