import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Ja',
  no: 'Nein',
  reorder: {
    handle: '{{name}} verschieben, {{position, number}} von {{itemCount, number}}',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Gib eine Zahl ohne Tausendertrennzeichen ein.',
  invalidWeight: 'Gib ein Gewicht über null ohne Tausendertrennzeichen ein.',
  invalidChoice: 'Das ist keine der Optionen dieses Felds.',
  invalidYesNo: 'Gib Ja oder Nein ein.',
  duplicateFieldLabel: 'Diese Tierart hat schon ein Feld mit diesem Namen.',
  duplicateChoice: 'Diese Option steht schon in der Liste.',
  choiceRequired: 'Gib mindestens eine Option ein.',
  tooManyChoices: 'Ein Feld kann höchstens {{limit, number}} Optionen haben.',
  tooManyCertificateFields: 'Auf die Ahnentafel passen {{limit, number}} Felder. Schalte zuerst ein anderes aus.',
};
