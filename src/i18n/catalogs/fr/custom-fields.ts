import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  yes: 'Oui',
  no: 'Non',
  reorder: {
    handle: 'Déplacer {{name}}, {{position, number}} sur {{itemCount, number}}',
    moveUp: 'Monter',
    moveDown: 'Descendre',
  },
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  invalidNumber: 'Saisissez un nombre, sans séparateur de milliers.',
  invalidWeight: 'Saisissez un poids supérieur à zéro, sans séparateur de milliers.',
  invalidChoice: 'Ce n’est pas l’un des choix de ce champ.',
  invalidYesNo: 'Saisissez oui ou non.',
  duplicateFieldLabel: 'Cette espèce a déjà un champ de ce nom.',
  duplicateChoice: 'Ce choix figure déjà dans la liste.',
  choiceRequired: 'Saisissez au moins un choix.',
  tooManyChoices: 'Un champ peut avoir au plus {{limit, number}} choix.',
  tooManyCertificateFields: 'Un certificat peut contenir {{limit, number}} champs. Désactivez-en d’abord un autre.',
};
