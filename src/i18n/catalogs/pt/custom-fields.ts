import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {
  "yes": "Sim",
  "no": "Não",
  "reorder": {
    "handle": "Mover {{name}}, {{position, number}} de {{itemCount, number}}",
    "moveUp": "Mover para cima",
    "moveDown": "Mover para baixo"
  },
  "title": "Campos personalizados",
  "settingsTitle": "Seus registros",
  "settingsHint": "Microchip, peso, genótipo e mais",
  "add": "Adicionar um campo",
  "emptyTitle": "Nenhum campo ainda",
  "emptyMessage": "O campo que você adicionar aparece em todos os animais desta espécie.",
  "onCertificate": "Nos certificados",
  "notRecorded": "Não registrado",
  "startersTitle": "Adicionar com um toque",
  "starters": {
    "chipId": "Microchip",
    "earNumber": "Nº da orelha",
    "weight": "Peso",
    "genotype": "Genótipo",
    "titles": "Títulos"
  },
  "types": {
    "text": "Texto",
    "number": "Número",
    "weight": "Peso",
    "date": "Data",
    "choice": "Lista",
    "bool": "Sim/não"
  },
  "typeHints": {
    "text": "Fica exatamente como você digita. Ideal para microchips, que podem começar com zero.",
    "number": "Uma medida ou pontuação, com unidade se quiser.",
    "weight": "Aparece na unidade de peso escolhida nos ajustes.",
    "date": "Um dia, um mês ou apenas um ano.",
    "choice": "Uma resposta da sua lista. Renomear uma opção atualiza todos os animais que a têm.",
    "bool": "Fica vazio até você escolher sim ou não."
  },
  "weightIn": {
    "g": "{{label}} em gramas",
    "kg": "{{label}} em quilogramas",
    "lb": "{{label}}, libras",
    "oz": "{{label}}, onças"
  },
  "form": {
    "newTitle": "Novo campo",
    "editTitle": "Editar campo",
    "label": "Nome do campo",
    "labelPlaceholder": "ex.: Cor dos olhos",
    "type": "Tipo",
    "unit": "Unidade",
    "unitPlaceholder": "ex.: cm",
    "choice": "Opção {{position, number}}",
    "removeChoice": "Remover a opção {{position, number}}",
    "addChoice": "Adicionar uma opção",
    "certificate": "Certificado de pedigree",
    "showOnCertificate": "Imprimir este campo",
    "certificateHint": "Impresso para o animal e três gerações de ancestrais."
  },
  "discard": {
    "title_one": "Descartar {{count, number}} valor?",
    "title_other": "Descartar {{count, number}} valores?",
    "typeChange_one": "{{count, number}} animal tem um valor que não serve para o novo tipo. Os demais valores são convertidos.",
    "typeChange_other": "{{count, number}} animais têm um valor que não serve para o novo tipo. Os demais valores são convertidos.",
    "removedChoice_one": "{{count, number}} animal tem uma opção que você removeu.",
    "removedChoice_other": "{{count, number}} animais têm uma opção que você removeu.",
    "speciesChange": "Estes campos pertencem à espécie anterior: {{labels}}.",
    "confirm": "Descartar e salvar"
  },
  "deletion": {
    "action": "Excluir campo",
    "title": "Excluir “{{label}}”?",
    "noValues": "Nenhum animal tem valor neste campo.",
    "values_one": "{{count, number}} valor também será excluído. Não é possível desfazer.",
    "values_other": "{{count, number}} valores também serão excluídos. Não é possível desfazer."
  }
};

export const customFieldsFailures: typeof english.customFieldsFailures = {
  "invalidNumber": "Digite um número, sem separador de milhar.",
  "invalidWeight": "Digite um peso maior que zero, sem separador de milhar.",
  "invalidChoice": "Esta não é uma das opções do campo.",
  "invalidYesNo": "Digite sim ou não.",
  "duplicateFieldLabel": "Esta espécie já tem um campo com este nome.",
  "duplicateChoice": "Esta opção já está na lista.",
  "choiceRequired": "Digite pelo menos uma opção.",
  "tooManyChoices": "Um campo pode ter no máximo {{limit, number}} opções.",
  "tooManyCertificateFields": "Cabem {{limit, number}} campos em um certificado. Desative outro primeiro."
};
