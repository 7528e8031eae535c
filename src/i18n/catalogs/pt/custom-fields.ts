import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Sim',
  no: 'Não',
  reorder: {
    handle: 'Mover {{name}}, {{position, number}} de {{itemCount, number}}',
    moveUp: 'Mover para cima',
    moveDown: 'Mover para baixo',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Digite um número, sem separador de milhar.',
  invalidWeight: 'Digite um peso maior que zero, sem separador de milhar.',
  invalidChoice: 'Esta não é uma das opções do campo.',
  invalidYesNo: 'Digite sim ou não.',
  duplicateFieldLabel: 'Esta espécie já tem um campo com este nome.',
  duplicateChoice: 'Esta opção já está na lista.',
  choiceRequired: 'Digite pelo menos uma opção.',
  tooManyChoices: 'Um campo pode ter no máximo {{limit, number}} opções.',
  tooManyCertificateFields: 'Cabem {{limit, number}} campos em um certificado. Desative outro primeiro.',
};
