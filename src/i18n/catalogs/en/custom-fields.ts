export const customFields = {
  yes: 'Yes',
  no: 'No',
  reorder: {
    handle: 'Reorder {{name}}, {{position, number}} of {{itemCount, number}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
  },
};

export const customFieldsFailures = {
  invalidNumber: 'Enter a number, without thousands separators.',
  invalidWeight: 'Enter a weight above zero, without thousands separators.',
  invalidChoice: 'This is not one of the field’s choices.',
  invalidYesNo: 'Enter yes or no.',
  duplicateFieldLabel: 'This species already has a field with this name.',
  duplicateChoice: 'This choice is already in the list.',
  choiceRequired: 'Enter at least one choice.',
  tooManyChoices: 'A field can have at most {{limit, number}} choices.',
  tooManyCertificateFields: 'A certificate has room for {{limit, number}} fields. Switch another one off first.',
};
