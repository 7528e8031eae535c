import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificato di pedigree',
  plannedLitterHeading: 'Pedigree di una cucciolata in programma',
  statement: 'Dichiaro che, per quanto a mia conoscenza, questo pedigree è corretto.',
  plannedLitterStatement: 'Questa cucciolata è in programma e non è ancora nata.',
  issuerNote: 'Rilasciato dall’allevatore, non da un libro genealogico.',
  soldTo: 'Venduto a',
  preparedFor: 'Preparato per',
  signature: 'Firma',
  date: 'Data',
  grandparents: {
    sire: 'Nonno',
    dam: 'Nonna',
  },
  ancestor: {
    registrationNo: 'Reg. {{registrationNo}}',
    born: 'Nascita {{birthDate, date}}',
    died: 'Morte {{deathDate, date}}',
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
    overflowMessage: 'Scegli meno generazioni o abbrevia le razze e i colori più lunghi.',
    fallbackFileName: 'Pedigree',
  },
  profile: {
    title: 'Profilo allevatore',
    emptyHint: 'Aggiungi il tuo nome e i tuoi recapiti',
    hint: 'Compare in alto su ogni certificato. Ometti ciò che preferisci non condividere.',
    kennelName: 'Nome dell’allevamento o affisso',
    breederName: 'Il tuo nome',
    breederAddress: 'Indirizzo',
    breederContact: 'Telefono, e-mail o sito web',
  },
};
