import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Ja",
  "no": "Nein",
  "reorder": {
    "handle": "{{name}} verschieben, {{position, number}} von {{itemCount, number}}",
    "moveUp": "Nach oben",
    "moveDown": "Nach unten"
  },
  "title": "Eigene Felder",
  "settingsTitle": "Deine Aufzeichnungen",
  "settingsHint": "Chipnummer, Gewicht, Genotyp und mehr",
  "add": "Feld hinzufügen",
  "emptyTitle": "Noch keine Felder",
  "emptyMessage": "Ein neues Feld erscheint bei jedem Tier dieser Tierart.",
  "onCertificate": "Auf der Ahnentafel",
  "notRecorded": "Nicht erfasst",
  "startersTitle": "Mit einem Tipp hinzufügen",
  "starters": {
    "chipId": "Chipnummer",
    "earNumber": "Ohrnummer",
    "weight": "Gewicht",
    "genotype": "Genotyp",
    "titles": "Titel"
  },
  "types": {
    "text": "Text",
    "number": "Zahl",
    "weight": "Gewicht",
    "date": "Datum",
    "choice": "Auswahl",
    "bool": "Ja/Nein"
  },
  "typeHints": {
    "text": "Bleibt genau so, wie du es eingibst. Richtig für Chipnummern, die mit einer Null beginnen können.",
    "number": "Ein Maß oder eine Punktzahl, auf Wunsch mit Einheit.",
    "weight": "Erscheint in der Gewichtseinheit aus den Einstellungen.",
    "date": "Ein Tag, ein Monat oder nur ein Jahr.",
    "choice": "Eine Antwort aus deiner Liste. Benennst du eine Option um, ändert sie sich bei allen Tieren.",
    "bool": "Bleibt leer, bis du Ja oder Nein wählst."
  },
  "weightIn": {
    "g": "{{label}} in Gramm",
    "kg": "{{label}} in Kilogramm",
    "lb": "{{label}}, Pfund (lb)",
    "oz": "{{label}}, Unzen"
  },
  "form": {
    "newTitle": "Neues Feld",
    "editTitle": "Feld bearbeiten",
    "label": "Name des Felds",
    "labelPlaceholder": "z. B. Augenfarbe",
    "type": "Typ",
    "unit": "Einheit",
    "unitPlaceholder": "z. B. cm",
    "choice": "Option {{position, number}}",
    "removeChoice": "Option {{position, number}} entfernen",
    "addChoice": "Option hinzufügen",
    "certificate": "Ahnentafel",
    "showOnCertificate": "Dieses Feld drucken",
    "certificateHint": "Wird für das Tier und drei Generationen seiner Vorfahren gedruckt."
  },
  "discard": {
    "title_one": "{{count, number}} Wert verwerfen?",
    "title_other": "{{count, number}} Werte verwerfen?",
    "typeChange_one": "Bei {{count, number}} Tier passt der Wert nicht zum neuen Typ. Alle anderen Werte werden umgewandelt.",
    "typeChange_other": "Bei {{count, number}} Tieren passt der Wert nicht zum neuen Typ. Alle anderen Werte werden umgewandelt.",
    "removedChoice_one": "{{count, number}} Tier hat eine Option, die du entfernt hast.",
    "removedChoice_other": "{{count, number}} Tiere haben eine Option, die du entfernt hast.",
    "speciesChange": "Diese Felder gehören zur bisherigen Tierart: {{labels}}.",
    "confirm": "Verwerfen und speichern"
  },
  "deletion": {
    "action": "Feld löschen",
    "title": "„{{label}}“ löschen?",
    "noValues": "Kein Tier hat einen Wert in diesem Feld.",
    "values_one": "{{count, number}} Wert wird mitgelöscht. Das lässt sich nicht rückgängig machen.",
    "values_other": "{{count, number}} Werte werden mitgelöscht. Das lässt sich nicht rückgängig machen."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Gib eine Zahl ohne Tausendertrennzeichen ein.",
  "invalidWeight": "Gib ein Gewicht über null ohne Tausendertrennzeichen ein.",
  "invalidChoice": "Das ist keine der Optionen dieses Felds.",
  "invalidYesNo": "Gib Ja oder Nein ein.",
  "duplicateFieldLabel": "Diese Tierart hat schon ein Feld mit diesem Namen.",
  "duplicateChoice": "Diese Option steht schon in der Liste.",
  "choiceRequired": "Gib mindestens eine Option ein.",
  "tooManyChoices": "Ein Feld kann höchstens {{limit, number}} Optionen haben.",
  "tooManyCertificateFields": "Auf die Ahnentafel passen {{limit, number}} Felder. Schalte zuerst ein anderes aus."
};
