export const customFields = {
  "yes": "Yes",
  "no": "No",
  "reorder": {
    "handle": "Reorder {{name}}, {{position, number}} of {{itemCount, number}}",
    "moveUp": "Move up",
    "moveDown": "Move down"
  },
  "title": "Custom fields",
  "settingsTitle": "Your records",
  "settingsHint": "Chip ID, weight, genotype and more",
  "add": "Add a field",
  "emptyTitle": "No fields yet",
  "emptyMessage": "A field you add appears on every animal of this species.",
  "onCertificate": "On certificates",
  "notRecorded": "Not recorded",
  "startersTitle": "Add with one tap",
  "starters": {
    "chipId": "Chip ID",
    "earNumber": "Ear number",
    "weight": "Weight",
    "genotype": "Genotype",
    "titles": "Titles"
  },
  "types": {
    "text": "Text",
    "number": "Number",
    "weight": "Weight",
    "date": "Date",
    "choice": "Choice",
    "bool": "Yes or no"
  },
  "typeHints": {
    "text": "Kept exactly as you type it. Right for chip IDs, which can start with a zero.",
    "number": "A measurement or score, with a unit if you like.",
    "weight": "Shown in the weight unit that you choose in Settings.",
    "date": "A day, a month or just a year.",
    "choice": "One answer from your own list. Renaming a choice updates every animal that has it.",
    "bool": "Stays empty until you choose yes or no."
  },
  "weightIn": {
    "g": "{{label}} in grams",
    "kg": "{{label}} in kilograms",
    "lb": "{{label}}, pounds",
    "oz": "{{label}}, ounces"
  },
  "form": {
    "newTitle": "New field",
    "editTitle": "Edit field",
    "label": "Field name",
    "labelPlaceholder": "e.g. Eye colour",
    "type": "Type",
    "unit": "Unit",
    "unitPlaceholder": "e.g. cm",
    "choice": "Choice {{position, number}}",
    "removeChoice": "Remove choice {{position, number}}",
    "addChoice": "Add a choice",
    "certificate": "Pedigree certificate",
    "showOnCertificate": "Print this field",
    "certificateHint": "Printed for the animal and three generations of its ancestors."
  },
  "discard": {
    "title_one": "Discard {{count, number}} value?",
    "title_other": "Discard {{count, number}} values?",
    "typeChange_one": "{{count, number}} animal has a value that does not fit the new type. All other values are converted.",
    "typeChange_other": "{{count, number}} animals have a value that does not fit the new type. All other values are converted.",
    "removedChoice_one": "{{count, number}} animal has a choice that you removed.",
    "removedChoice_other": "{{count, number}} animals have a choice that you removed.",
    "speciesChange": "These fields belong to the previous species: {{labels}}.",
    "confirm": "Discard and save"
  },
  "deletion": {
    "action": "Delete field",
    "title": "Delete “{{label}}”?",
    "noValues": "No animal has a value in this field.",
    "values_one": "{{count, number}} value will be deleted with it. This cannot be undone.",
    "values_other": "{{count, number}} values will be deleted with it. This cannot be undone."
  }
};

export const customFieldsFailures = {
  "invalidNumber": "Enter a number, without thousands separators.",
  "invalidWeight": "Enter a weight above zero, without thousands separators.",
  "invalidChoice": "This is not one of the field’s choices.",
  "invalidYesNo": "Enter yes or no.",
  "duplicateFieldLabel": "This species already has a field with this name.",
  "duplicateChoice": "This choice is already in the list.",
  "choiceRequired": "Enter at least one choice.",
  "tooManyChoices": "A field can have at most {{limit, number}} choices.",
  "tooManyCertificateFields": "A certificate has room for {{limit, number}} fields. Switch another one off first."
};
