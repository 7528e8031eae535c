export const transfer = {
  preparing: 'Preparing the file…',
  share: 'Share file',
  spreadsheet: {
    action: 'Export spreadsheet',
    filtered: 'Current filter',
    fileType: 'File type',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'For Excel, Numbers and Google Sheets',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'For other pedigree programs',
    },
    contents:
      'Includes parents, tags, custom fields, prices, buyer notes and private notes. Photos, plans and litters are only in a backup.',
  },
  pedigreeFile: {
    action: 'Send pedigree to a buyer',
    title: 'Pedigree file',
    ancestorCount_one: 'With {{count, number}} ancestor',
    ancestorCount_other: 'With {{count, number}} ancestors',
    complete: {
      title: 'Every recorded generation',
      hint: 'Ancestors that the buyer already has are matched, so inbreeding figures stay right.',
    },
    private: {
      title: 'Nothing private',
      hint: 'Only what a certificate prints. No prices, tags or notes.',
    },
    direct: {
      title: 'No account needed',
      hint: 'The buyer saves the file and imports it in this app, like any spreadsheet.',
    },
  },
  buyer: {
    title: 'For the buyer',
    certificateHint: 'A PDF to print and sign',
    fileHint: 'Every ancestor, ready to import',
  },
};

export const transferFailures = {
  tooManyAnimalsForXlsx:
    'An Excel file holds at most {{maxRowCount, number}} animals. Choose CSV, or filter the list first.',
};
