import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Ja",
  "no": "Nee",
  "reorder": {
    "handle": "{{name}} verplaatsen, {{position, number}} van {{itemCount, number}}",
    "moveUp": "Omhoog",
    "moveDown": "Omlaag"
  },
  "title": "Eigen velden",
  "settingsTitle": "Je gegevens",
  "settingsHint": "Chipnummer, gewicht, genotype en meer",
  "add": "Veld toevoegen",
  "emptyTitle": "Nog geen velden",
  "emptyMessage": "Een nieuw veld verschijnt bij elk dier van deze diersoort.",
  "onCertificate": "Op certificaten",
  "notRecorded": "Niet ingevuld",
  "startersTitle": "Toevoegen met één tik",
  "starters": {
    "chipId": "Chipnummer",
    "earNumber": "Oornummer",
    "weight": "Gewicht",
    "genotype": "Genotype",
    "titles": "Titels"
  },
  "types": {
    "text": "Tekst",
    "number": "Getal",
    "weight": "Gewicht",
    "date": "Datum",
    "choice": "Keuze",
    "bool": "Ja of nee"
  },
  "typeHints": {
    "text": "Blijft precies zoals je het typt. Geschikt voor chipnummers, die met een nul kunnen beginnen.",
    "number": "Een maat of score, met een eenheid als je wilt.",
    "weight": "Wordt getoond in de gewichtseenheid uit de instellingen.",
    "date": "Een dag, een maand of alleen een jaar.",
    "choice": "Eén antwoord uit je eigen lijst. Hernoem je een keuze, dan verandert die bij alle dieren.",
    "bool": "Blijft leeg tot je ja of nee kiest."
  },
  "weightIn": {
    "g": "{{label}} in gram",
    "kg": "{{label}} in kilogram",
    "lb": "{{label}}, pond (lb)",
    "oz": "{{label}}, ounces"
  },
  "form": {
    "newTitle": "Nieuw veld",
    "editTitle": "Veld bewerken",
    "label": "Naam van het veld",
    "labelPlaceholder": "bijv. Oogkleur",
    "type": "Type",
    "unit": "Eenheid",
    "unitPlaceholder": "bijv. cm",
    "choice": "Keuze {{position, number}}",
    "removeChoice": "Keuze {{position, number}} verwijderen",
    "addChoice": "Keuze toevoegen",
    "certificate": "Afstammingsbewijs",
    "showOnCertificate": "Dit veld afdrukken",
    "certificateHint": "Wordt afgedrukt voor het dier en drie generaties voorouders."
  },
  "discard": {
    "title_one": "{{count, number}} waarde wissen?",
    "title_other": "{{count, number}} waarden wissen?",
    "typeChange_one": "Bij {{count, number}} dier past de waarde niet bij het nieuwe type. Alle andere waarden worden omgezet.",
    "typeChange_other": "Bij {{count, number}} dieren past de waarde niet bij het nieuwe type. Alle andere waarden worden omgezet.",
    "removedChoice_one": "{{count, number}} dier heeft een keuze die je hebt verwijderd.",
    "removedChoice_other": "{{count, number}} dieren hebben een keuze die je hebt verwijderd.",
    "speciesChange": "Deze velden horen bij de vorige diersoort: {{labels}}.",
    "confirm": "Wissen en opslaan"
  },
  "deletion": {
    "action": "Veld verwijderen",
    "title": "‘{{label}}’ verwijderen?",
    "noValues": "Geen enkel dier heeft een waarde in dit veld.",
    "values_one": "{{count, number}} waarde wordt ook verwijderd. Dit kan niet ongedaan worden gemaakt.",
    "values_other": "{{count, number}} waarden worden ook verwijderd. Dit kan niet ongedaan worden gemaakt."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Vul een getal in, zonder scheidingsteken voor duizendtallen.",
  "invalidWeight": "Vul een gewicht boven nul in, zonder scheidingsteken voor duizendtallen.",
  "invalidChoice": "Dit is geen keuze van dit veld.",
  "invalidYesNo": "Vul ja of nee in.",
  "duplicateFieldLabel": "Deze diersoort heeft al een veld met deze naam.",
  "duplicateChoice": "Deze keuze staat al in de lijst.",
  "choiceRequired": "Vul minstens één keuze in.",
  "tooManyChoices": "Een veld kan hoogstens {{limit, number}} keuzes hebben.",
  "tooManyCertificateFields": "Op een certificaat passen {{limit, number}} velden. Zet eerst een ander uit."
};
