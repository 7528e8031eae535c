import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Sì',
  no: 'No',
  reorder: {
    handle: 'Sposta {{name}}, {{position, number}} di {{itemCount, number}}',
    moveUp: 'Sposta su',
    moveDown: 'Sposta giù',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Inserisci un numero, senza separatore delle migliaia.',
  invalidWeight: 'Inserisci un peso maggiore di zero, senza separatore delle migliaia.',
  invalidChoice: 'Non è una delle opzioni del campo.',
  invalidYesNo: 'Inserisci sì o no.',
  duplicateFieldLabel: 'Questa specie ha già un campo con questo nome.',
  duplicateChoice: 'Questa opzione è già nell’elenco.',
  choiceRequired: 'Inserisci almeno un’opzione.',
  tooManyChoices: 'Un campo può avere al massimo {{limit, number}} opzioni.',
  tooManyCertificateFields: 'In un certificato entrano {{limit, number}} campi. Disattivane prima un altro.',
};
