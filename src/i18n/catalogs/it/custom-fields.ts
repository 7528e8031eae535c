import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Sì",
  "no": "No",
  "reorder": {
    "handle": "Sposta {{name}}, {{position, number}} di {{itemCount, number}}",
    "moveUp": "Sposta su",
    "moveDown": "Sposta giù"
  },
  "title": "Campi personalizzati",
  "settingsTitle": "Le tue schede",
  "settingsHint": "Microchip, peso, genotipo e altro",
  "add": "Aggiungi un campo",
  "emptyTitle": "Ancora nessun campo",
  "emptyMessage": "Un campo aggiunto compare in ogni animale di questa specie.",
  "onCertificate": "Sui certificati",
  "notRecorded": "Non registrato",
  "startersTitle": "Aggiungi con un tocco",
  "starters": {
    "chipId": "Microchip",
    "earNumber": "Tatuaggio",
    "weight": "Peso",
    "genotype": "Genotipo",
    "titles": "Titoli"
  },
  "types": {
    "text": "Testo",
    "number": "Numero",
    "weight": "Peso",
    "date": "Data",
    "choice": "Elenco",
    "bool": "Sì o no"
  },
  "typeHints": {
    "text": "Resta esattamente come lo scrivi. Adatto ai microchip, che possono iniziare con uno zero.",
    "number": "Una misura o un punteggio, con un’unità se vuoi.",
    "weight": "Mostrato nell’unità di peso scelta nelle impostazioni.",
    "date": "Un giorno, un mese o solo un anno.",
    "choice": "Una risposta dal tuo elenco. Se rinomini un’opzione, cambia in tutti gli animali che la usano.",
    "bool": "Resta vuoto finché non scegli sì o no."
  },
  "weightIn": {
    "g": "{{label}} in grammi",
    "kg": "{{label}} in chilogrammi",
    "lb": "{{label}}, libbre",
    "oz": "{{label}}, once"
  },
  "form": {
    "newTitle": "Nuovo campo",
    "editTitle": "Modifica campo",
    "label": "Nome del campo",
    "labelPlaceholder": "es. Colore degli occhi",
    "type": "Tipo",
    "unit": "Unità",
    "unitPlaceholder": "es. cm",
    "choice": "Opzione {{position, number}}",
    "removeChoice": "Rimuovi l’opzione {{position, number}}",
    "addChoice": "Aggiungi un’opzione",
    "certificate": "Certificato genealogico",
    "showOnCertificate": "Stampa questo campo",
    "certificateHint": "Stampato per l’animale e tre generazioni di antenati."
  },
  "discard": {
    "title_one": "Eliminare {{count, number}} valore?",
    "title_other": "Eliminare {{count, number}} valori?",
    "typeChange_one": "{{count, number}} animale ha un valore non adatto al nuovo tipo. Tutti gli altri vengono convertiti.",
    "typeChange_other": "{{count, number}} animali hanno un valore non adatto al nuovo tipo. Tutti gli altri vengono convertiti.",
    "removedChoice_one": "{{count, number}} animale ha un’opzione che hai rimosso.",
    "removedChoice_other": "{{count, number}} animali hanno un’opzione che hai rimosso.",
    "speciesChange": "Questi campi appartengono alla specie precedente: {{labels}}.",
    "confirm": "Elimina e salva"
  },
  "deletion": {
    "action": "Elimina campo",
    "title": "Eliminare “{{label}}”?",
    "noValues": "Nessun animale ha un valore in questo campo.",
    "values_one": "Verrà eliminato anche {{count, number}} valore. L’azione è irreversibile.",
    "values_other": "Verranno eliminati anche {{count, number}} valori. L’azione è irreversibile."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Inserisci un numero, senza separatore delle migliaia.",
  "invalidWeight": "Inserisci un peso maggiore di zero, senza separatore delle migliaia.",
  "invalidChoice": "Non è una delle opzioni del campo.",
  "invalidYesNo": "Inserisci sì o no.",
  "duplicateFieldLabel": "Questa specie ha già un campo con questo nome.",
  "duplicateChoice": "Questa opzione è già nell’elenco.",
  "choiceRequired": "Inserisci almeno un’opzione.",
  "tooManyChoices": "Un campo può avere al massimo {{limit, number}} opzioni.",
  "tooManyCertificateFields": "In un certificato entrano {{limit, number}} campi. Disattivane prima un altro."
};
