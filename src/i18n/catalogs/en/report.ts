export const report = {
  title: 'Collection report',
  saleList: 'Sale list',
  linkHint: 'A list of all your animals, or of those for sale',
  preview: 'Preview of the first page',
  scope: {
    title: 'Animals',
    filter: 'Current filter',
    tree: 'Whole tree',
  },
  private: {
    title: 'Private details',
    footnote: 'Printed only if you switch them on for this PDF. Notes are cut after {{maxLength, number}} characters.',
    price: 'Prices',
    tags: 'Tags',
    buyerNote: 'Buyer notes',
    notes: 'Private notes',
  },
  column: {
    animal: 'Animal',
    breed: 'Breed, colour',
    birth: 'Born',
    parents: 'Sire × dam',
    status: 'Status',
  },
  pageNumber: 'Page {{pageNumber, number}} of {{pageCount, number}}',
  photosOmitted: 'Photos are left out of a list of more than {{limit, number}} animals.',
  creating: 'Creating the PDF',
  creatingHint: 'Keep the app open until it is ready.',
};

export const reportFailures = {
  reportEmpty: 'There is no animal to list. Choose other animals below.',
  reportTooLarge: 'One PDF holds up to {{limit, number}} animals. Filter the animal list, then export it in parts.',
};
