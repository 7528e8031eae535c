import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Bestand maken…',
  share: 'Bestand delen',
  spreadsheet: {
    action: 'Spreadsheet exporteren',
    filtered: 'Huidig filter',
    fileType: 'Bestandstype',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Voor Excel, Numbers en Google Spreadsheets',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Voor andere fokprogramma’s',
    },
    contents:
      'Bevat ouders, labels, eigen velden, prijzen, notities over kopers en privénotities. Foto’s, fokplannen en nesten staan alleen in een back-up.',
  },
  pedigreeFile: {
    action: 'Afstamming naar koper sturen',
    title: 'Voor de koper',
    ancestorCount_one: 'Met {{count, number}} voorouder',
    ancestorCount_other: 'Met {{count, number}} voorouders',
    complete: {
      title: 'Alle vastgelegde generaties',
      hint: 'Voorouders die de koper al heeft worden herkend, zodat de inteeltcijfers kloppen.',
    },
    private: {
      title: 'Niets privé',
      hint: 'Alleen wat op een afstammingsbewijs staat. Geen prijzen, labels of notities.',
    },
    direct: {
      title: 'Geen account nodig',
      hint: 'De koper bewaart het bestand en importeert het in deze app, zoals elke spreadsheet.',
    },
  },
  buyer: {
    title: 'Voor de koper',
    certificateHint: 'Een pdf om af te drukken en te ondertekenen',
    fileHint: 'Alle voorouders, klaar om te importeren',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Een Excel-bestand bevat maximaal {{maxRowCount, number}} dieren. Kies CSV of filter eerst de lijst.',
};
