import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Sí',
  no: 'No',
  reorder: {
    handle: 'Mover {{name}}, {{position, number}} de {{itemCount, number}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Escribe un número, sin separador de miles.',
  invalidWeight: 'Escribe un peso mayor que cero, sin separador de miles.',
  invalidChoice: 'No es una de las opciones del campo.',
  invalidYesNo: 'Escribe sí o no.',
  duplicateFieldLabel: 'Esta especie ya tiene un campo con este nombre.',
  duplicateChoice: 'Esta opción ya está en la lista.',
  choiceRequired: 'Escribe al menos una opción.',
  tooManyChoices: 'Un campo puede tener como máximo {{limit, number}} opciones.',
  tooManyCertificateFields: 'En un certificado caben {{limit, number}} campos. Desactiva antes otro.',
};
