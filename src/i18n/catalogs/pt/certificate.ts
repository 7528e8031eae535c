import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificado de pedigree',
  plannedLitterHeading: 'Pedigree de uma ninhada planejada',
  statement: 'Declaro que, até onde sei, este pedigree está correto.',
  plannedLitterStatement: 'Esta ninhada está planejada e ainda não nasceu.',
  issuerNote: 'Emitido pelo criador, não por uma entidade de registro.',
  soldTo: 'Comprador',
  preparedFor: 'Preparado para',
  signature: 'Assinatura',
  date: 'Data',
  grandparents: {
    sire: 'Avô',
    dam: 'Avó',
  },
  ancestor: {
    registrationNo: 'Reg.',
    born: 'Nasc.',
    died: 'Óbito',
  },
  export: {
    title: 'Certificado',
    preview: 'Prévia do certificado de {{name}}',
    knownAncestors: '{{knownCount, number}} de {{totalCount, number}} ancestrais conhecidos',
    generations: 'Gerações',
    detailHints: {
      generation3: 'Cada ancestral aparece com todos os dados.',
      generation4: 'A geração 4 mostra nome e número de registro.',
      generation5: 'A geração 5 mostra apenas o nome.',
    },
    paperSize: 'Tamanho do papel',
    paperSizes: {
      a4: 'A4',
      letter: 'Carta',
    },
    share: 'Compartilhar PDF',
    sharing: 'Criando o PDF…',
    overflowTitle: 'Texto demais para uma página',
    overflowMessage: 'Escolha menos gerações ou encurte as raças, as cores e os campos personalizados mais longos.',
    fallbackFileName: 'Pedigree',
    printsCoi: 'Imprimir a consanguinidade (COI)',
    coiHint: '{{coi}}, com todas as gerações registradas',
    incompleteTitle_one: 'Faltam dados de {{count, number}} animal',
    incompleteTitle_other: 'Faltam dados de {{count, number}} animais',
    incompleteMessage:
      'Uma entidade de registro pode recusar um pedigree incompleto. Toque em um animal para completá-lo.',
    missingFields: 'Falta: {{labels}}',
    showAllIncomplete: 'Mostrar todos ({{total, number}})',
    coiUnknown: 'Faltam dados para imprimi-la aqui',
  },
  profile: {
    title: 'Perfil do criador',
    emptyHint: 'Adicione seu nome e seus contatos',
    hint: 'Aparece no topo de cada certificado. Deixe em branco o que preferir não compartilhar.',
    kennelName: 'Nome do canil ou criatório',
    breederName: 'Seu nome',
    breederAddress: 'Endereço',
    breederContact: 'Telefone, e-mail ou site',
    addLogo: 'Adicionar logotipo',
    changeLogo: 'Trocar logotipo',
    removeLogo: 'Remover logotipo',
    logoHint: 'Uma imagem quadrada fica melhor',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'O certificado de {{name}} tem texto demais para uma página. Exporte-o separadamente, com menos gerações.',
};
