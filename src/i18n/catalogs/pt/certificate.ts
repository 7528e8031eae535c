import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificado de pedigree',
  plannedLitterHeading: 'Pedigree de uma ninhada planejada',
  statement: 'Declaro que, até onde sei, este pedigree está correto.',
  plannedLitterStatement: 'Esta ninhada está planejada e ainda não nasceu.',
  issuerNote: 'Emitido pelo criador, não por uma entidade de registro.',
  soldTo: 'Vendido a',
  preparedFor: 'Preparado para',
  signature: 'Assinatura',
  date: 'Data',
  grandparents: {
    sire: 'Avô',
    dam: 'Avó',
  },
  ancestor: {
    registrationNo: 'Reg. {{registrationNo}}',
    born: 'Nasc. {{birthDate, date}}',
    died: 'Óbito {{deathDate, date}}',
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
    overflowMessage: 'Escolha menos gerações ou encurte as raças e cores mais longas.',
    fallbackFileName: 'Pedigree',
  },
  profile: {
    title: 'Perfil do criador',
    emptyHint: 'Adicione seu nome e seus contatos',
    hint: 'Aparece no topo de cada certificado. Deixe em branco o que preferir não compartilhar.',
    kennelName: 'Nome do canil ou criatório',
    breederName: 'Seu nome',
    breederAddress: 'Endereço',
    breederContact: 'Telefone, e-mail ou site',
  },
};
