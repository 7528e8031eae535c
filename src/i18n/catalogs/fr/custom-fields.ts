import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Oui",
  "no": "Non",
  "reorder": {
    "handle": "Déplacer {{name}}, {{position, number}} sur {{itemCount, number}}",
    "moveUp": "Monter",
    "moveDown": "Descendre"
  },
  "title": "Champs personnalisés",
  "settingsTitle": "Vos fiches",
  "settingsHint": "N° de puce, poids, génotype et plus",
  "add": "Ajouter un champ",
  "emptyTitle": "Aucun champ pour l’instant",
  "emptyMessage": "Un champ ajouté apparaît sur chaque animal de cette espèce.",
  "onCertificate": "Sur les certificats",
  "notRecorded": "Non renseigné",
  "startersTitle": "Ajouter d’un geste",
  "starters": {
    "chipId": "N° de puce",
    "earNumber": "Tatouage",
    "weight": "Poids",
    "genotype": "Génotype",
    "titles": "Titres"
  },
  "types": {
    "text": "Texte",
    "number": "Nombre",
    "weight": "Poids",
    "date": "Date",
    "choice": "Choix",
    "bool": "Oui/non"
  },
  "typeHints": {
    "text": "Conservé tel que vous le saisissez. Convient aux numéros de puce, qui peuvent commencer par un zéro.",
    "number": "Une mesure ou une note, avec une unité si vous le souhaitez.",
    "weight": "Affiché dans l’unité de poids choisie dans les réglages.",
    "date": "Un jour, un mois ou seulement une année.",
    "choice": "Une réponse de votre liste. Renommer un choix le modifie pour tous les animaux concernés.",
    "bool": "Reste vide tant que vous n’avez pas choisi oui ou non."
  },
  "weightIn": {
    "g": "{{label}} en grammes",
    "kg": "{{label}} en kilogrammes",
    "lb": "{{label}}, livres",
    "oz": "{{label}}, onces"
  },
  "form": {
    "newTitle": "Nouveau champ",
    "editTitle": "Modifier le champ",
    "label": "Nom du champ",
    "labelPlaceholder": "p. ex. Couleur des yeux",
    "type": "Type",
    "unit": "Unité",
    "unitPlaceholder": "p. ex. cm",
    "choice": "Choix {{position, number}}",
    "removeChoice": "Retirer le choix {{position, number}}",
    "addChoice": "Ajouter un choix",
    "certificate": "Certificat de pedigree",
    "showOnCertificate": "Imprimer ce champ",
    "certificateHint": "Imprimé pour l’animal et trois générations de ses ancêtres."
  },
  "discard": {
    "title_one": "Supprimer {{count, number}} valeur ?",
    "title_other": "Supprimer {{count, number}} valeurs ?",
    "typeChange_one": "{{count, number}} animal a une valeur incompatible avec le nouveau type. Toutes les autres sont converties.",
    "typeChange_other": "{{count, number}} animaux ont une valeur incompatible avec le nouveau type. Toutes les autres sont converties.",
    "removedChoice_one": "{{count, number}} animal a un choix que vous avez retiré.",
    "removedChoice_other": "{{count, number}} animaux ont un choix que vous avez retiré.",
    "speciesChange": "Ces champs appartiennent à l’espèce précédente : {{labels}}.",
    "confirm": "Supprimer et enregistrer"
  },
  "deletion": {
    "action": "Supprimer le champ",
    "title": "Supprimer « {{label}} » ?",
    "noValues": "Aucun animal n’a de valeur dans ce champ.",
    "values_one": "{{count, number}} valeur sera aussi supprimée. Cette action est irréversible.",
    "values_other": "{{count, number}} valeurs seront aussi supprimées. Cette action est irréversible."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Saisissez un nombre, sans séparateur de milliers.",
  "invalidWeight": "Saisissez un poids supérieur à zéro, sans séparateur de milliers.",
  "invalidChoice": "Ce n’est pas l’un des choix de ce champ.",
  "invalidYesNo": "Saisissez oui ou non.",
  "duplicateFieldLabel": "Cette espèce a déjà un champ de ce nom.",
  "duplicateChoice": "Ce choix figure déjà dans la liste.",
  "choiceRequired": "Saisissez au moins un choix.",
  "tooManyChoices": "Un champ peut avoir au plus {{limit, number}} choix.",
  "tooManyCertificateFields": "Un certificat peut contenir {{limit, number}} champs. Désactivez-en d’abord un autre."
};
