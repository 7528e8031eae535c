import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}}%',
  tooLittleKnown: 'Faltam dados',
  coi: {
    animal: {
      title: 'Consanguinidade (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: faltam dados',
    },
    litter: {
      title: 'COI da ninhada',
      value: 'COI da ninhada {{coi}}',
      unknown: 'COI da ninhada: faltam dados',
    },
  },
  completeness:
    '{{knownCount, number}} de {{totalCount, number}} ancestrais conhecidos em {{generationCount, number}} gerações',
  bothSides: '{{name}} aparece dos dois lados',
  noCommonAncestor: 'Nenhum ancestral comum conhecido',
  trialPedigree: 'Pedigree simulado',
  trialMating: 'Acasalamento simulado',
  planMating: 'Planejar cobertura',
  plannedLitter: 'Ninhada planejada',
  detail: {
    title: 'Consanguinidade',
    caption: {
      animal: 'Coeficiente de consanguinidade (COI), com todas as gerações registradas',
      litter: 'Coeficiente de consanguinidade (COI) da ninhada, com todas as gerações registradas',
    },
    meaning: {
      below: 'Menos que um acasalamento entre {{relatives}}.',
      equal: 'O mesmo que um acasalamento entre {{relatives}}.',
      above: 'Mais que um acasalamento entre {{relatives}}.',
      unrelated: 'O pai e a mãe não têm ancestrais comuns registrados.',
      unknown:
        'Um número tranquilizaria, mas não diria nada. Registre o pai, a mãe e pelo menos um dos avós de cada lado.',
    },
    relatives: {
      secondCousins: 'primos de segundo grau',
      firstCousins: 'primos de primeiro grau',
      halfSiblings: 'meios-irmãos',
      fullSiblings: 'irmãos completos, ou entre genitor e filhote',
    },
    scale: {
      firstCousins: 'Primos',
      halfSiblings: 'Meios-irmãos',
      fullSiblings: 'Irmãos completos',
    },
    explanation:
      'O COI é a probabilidade de as duas cópias de um gene virem da mesma cópia de um ancestral. Quanto mais alto, maior o risco de doenças hereditárias.',
    addAncestors: 'Adicionar ancestrais',
    commonAncestors: 'Ancestrais comuns',
    share: '{{share}} do COI',
    clubFigures: 'Valores citados pelos clubes',
    clubFigure: 'COI de {{generationCount, number}} gerações',
    distinctAncestors: '{{distinctCount, number}} ancestrais diferentes em {{knownCount, number}} posições preenchidas',
    clubFootnote: 'Ancestrais que aparecem pela primeira vez na 5ª ou 10ª geração contam como não aparentados.',
    completeness: 'Completude do pedigree',
    knownByGeneration: 'Ancestrais conhecidos por geração',
    generationKnown: 'Geração {{generation, number}}: {{share}} conhecidos',
    equivalentGenerations: 'Gerações completas equivalentes',
    ancestorCount: 'Ancestrais diferentes registrados',
    completenessFootnote: 'Ancestrais desconhecidos podem esconder consanguinidade, então o valor real pode ser maior.',
  },
  mates: {
    action: 'Encontrar par',
    title: 'Pares para {{name}}',
    best: {
      own: 'Menor parentesco entre os seus',
      external: 'Menor parentesco',
    },
    group: {
      own: 'Seus animais, por COI da ninhada',
      external: 'De outros criadores, por COI da ninhada',
      unknown: 'Faltam dados para comparar',
    },
    shares: 'Em comum: {{name}}',
    noParents: 'Sem pais registrados',
    ancestor: 'Ascendente em linha direta',
    descendant: 'Descendente em linha direta',
    founderNotice: '{{name}} não tem pais registrados, então só é possível comparar os descendentes.',
    empty: {
      title: 'Ainda não há pares possíveis',
      message: 'Adicione um animal vivo do outro sexo e da mesma espécie. Pode ser de outro criador.',
    },
    noMatches: {
      message: 'Nenhum par corresponde a esta busca e a estes filtros.',
      action: 'Mostrar todos os pares',
    },
    unknownSex: {
      title: 'Macho ou fêmea?',
      message: 'Informe o sexo de {{name}} para ver os pares possíveis.',
    },
    anyAge: 'Qualquer idade',
    ageLimit: 'Menos de {{yearCount, number}} anos',
  },
  relation: {
    parent: {
      male: 'Pai',
      female: 'Mãe',
    },
    offspring: {
      male: 'Filho',
      female: 'Filha',
    },
    fullSibling: {
      male: 'Irmão',
      female: 'Irmã',
    },
    halfSibling: {
      male: 'Meio-irmão',
      female: 'Meia-irmã',
    },
    grandparent: {
      male: 'Avô',
      female: 'Avó',
    },
    grandchild: {
      male: 'Neto',
      female: 'Neta',
    },
    parentSibling: {
      male: 'Tio',
      female: 'Tia',
    },
    siblingOffspring: {
      male: 'Sobrinho',
      female: 'Sobrinha',
    },
    firstCousin: {
      male: 'Primo de primeiro grau',
      female: 'Prima de primeiro grau',
    },
  },
  descendants: {
    title: 'Descendentes',
    action: 'Todos os descendentes',
    count_one: '{{count, number}} descendente',
    count_other: '{{count, number}} descendentes',
    generationCount_one: '{{count, number}} geração',
    generationCount_other: '{{count, number}} gerações',
    generation: 'Geração {{generation, number}}',
    emptyTitle: 'Ainda não há descendentes',
    emptyMessage: 'Registre uma ninhada ou escolha {{name}} como genitor de outro animal.',
  },
};
