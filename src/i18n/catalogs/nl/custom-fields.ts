import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Ja',
  no: 'Nee',
  reorder: {
    handle: '{{name}} verplaatsen, {{position, number}} van {{itemCount, number}}',
    moveUp: 'Omhoog',
    moveDown: 'Omlaag',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Vul een getal in, zonder scheidingsteken voor duizendtallen.',
  invalidWeight: 'Vul een gewicht boven nul in, zonder scheidingsteken voor duizendtallen.',
  invalidChoice: 'Dit is geen keuze van dit veld.',
  invalidYesNo: 'Vul ja of nee in.',
  duplicateFieldLabel: 'Deze diersoort heeft al een veld met deze naam.',
  duplicateChoice: 'Deze keuze staat al in de lijst.',
  choiceRequired: 'Vul minstens één keuze in.',
  tooManyChoices: 'Een veld kan hoogstens {{limit, number}} keuzes hebben.',
  tooManyCertificateFields: 'Op een certificaat passen {{limit, number}} velden. Zet eerst een ander uit.',
};
