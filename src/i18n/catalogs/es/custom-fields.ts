import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Sí",
  "no": "No",
  "reorder": {
    "handle": "Mover {{name}}, {{position, number}} de {{itemCount, number}}",
    "moveUp": "Subir",
    "moveDown": "Bajar"
  },
  "title": "Campos personalizados",
  "settingsTitle": "Tus registros",
  "settingsHint": "Microchip, peso, genotipo y más",
  "add": "Añadir un campo",
  "emptyTitle": "Aún no hay campos",
  "emptyMessage": "El campo que añadas aparece en todos los animales de esta especie.",
  "onCertificate": "En los certificados",
  "notRecorded": "Sin registrar",
  "startersTitle": "Añadir con un toque",
  "starters": {
    "chipId": "Microchip",
    "earNumber": "N.º de oreja",
    "weight": "Peso",
    "genotype": "Genotipo",
    "titles": "Títulos"
  },
  "types": {
    "text": "Texto",
    "number": "Número",
    "weight": "Peso",
    "date": "Fecha",
    "choice": "Lista",
    "bool": "Sí o no"
  },
  "typeHints": {
    "text": "Se guarda tal como lo escribes. Ideal para microchips, que pueden empezar por cero.",
    "number": "Una medida o puntuación, con unidad si quieres.",
    "weight": "Se muestra en la unidad de peso que elijas en los ajustes.",
    "date": "Un día, un mes o solo un año.",
    "choice": "Una respuesta de tu lista. Si renombras una opción, cambia en todos los animales que la tienen.",
    "bool": "Queda vacío hasta que elijas sí o no."
  },
  "weightIn": {
    "g": "{{label}} en gramos",
    "kg": "{{label}} en kilogramos",
    "lb": "{{label}}, libras",
    "oz": "{{label}}, onzas"
  },
  "form": {
    "newTitle": "Nuevo campo",
    "editTitle": "Editar campo",
    "label": "Nombre del campo",
    "labelPlaceholder": "p. ej., Color de ojos",
    "type": "Tipo",
    "unit": "Unidad",
    "unitPlaceholder": "p. ej., cm",
    "choice": "Opción {{position, number}}",
    "removeChoice": "Quitar la opción {{position, number}}",
    "addChoice": "Añadir una opción",
    "certificate": "Certificado de pedigrí",
    "showOnCertificate": "Imprimir este campo",
    "certificateHint": "Se imprime para el animal y tres generaciones de sus antepasados."
  },
  "discard": {
    "title_one": "¿Descartar {{count, number}} valor?",
    "title_other": "¿Descartar {{count, number}} valores?",
    "typeChange_one": "{{count, number}} animal tiene un valor que no encaja en el nuevo tipo. Los demás valores se convierten.",
    "typeChange_other": "{{count, number}} animales tienen un valor que no encaja en el nuevo tipo. Los demás valores se convierten.",
    "removedChoice_one": "{{count, number}} animal tiene una opción que has quitado.",
    "removedChoice_other": "{{count, number}} animales tienen una opción que has quitado.",
    "speciesChange": "Estos campos pertenecen a la especie anterior: {{labels}}.",
    "confirm": "Descartar y guardar"
  },
  "deletion": {
    "action": "Eliminar campo",
    "title": "¿Eliminar «{{label}}»?",
    "noValues": "Ningún animal tiene un valor en este campo.",
    "values_one": "También se eliminará {{count, number}} valor. No se puede deshacer.",
    "values_other": "También se eliminarán {{count, number}} valores. No se puede deshacer."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Escribe un número, sin separador de miles.",
  "invalidWeight": "Escribe un peso mayor que cero, sin separador de miles.",
  "invalidChoice": "No es una de las opciones del campo.",
  "invalidYesNo": "Escribe sí o no.",
  "duplicateFieldLabel": "Esta especie ya tiene un campo con este nombre.",
  "duplicateChoice": "Esta opción ya está en la lista.",
  "choiceRequired": "Escribe al menos una opción.",
  "tooManyChoices": "Un campo puede tener como máximo {{limit, number}} opciones.",
  "tooManyCertificateFields": "En un certificado caben {{limit, number}} campos. Desactiva antes otro."
};
