import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {
  percent: '{{percent, number}} %',
  tooLittleKnown: 'Faltan datos',
  coi: {
    animal: {
      title: 'Consanguinidad (COI)',
      value: 'COI {{coi}}',
      unknown: 'COI: faltan datos',
    },
    litter: {
      title: 'COI de la camada',
      value: 'COI de la camada {{coi}}',
      unknown: 'COI de la camada: faltan datos',
    },
  },
  completeness:
    '{{knownCount, number}} de {{totalCount, number}} antepasados conocidos en {{generationCount, number}} generaciones',
  bothSides: '{{name}} aparece en ambos lados',
  noCommonAncestor: 'Ningún antepasado común conocido',
  trialPedigree: 'Pedigrí de prueba',
  trialMating: 'Cruce de prueba',
  planMating: 'Planificar monta',
  plannedLitter: 'Camada prevista',
  detail: {
    title: 'Consanguinidad',
    caption: {
      animal: 'Coeficiente de consanguinidad (COI), con todas las generaciones registradas',
      litter: 'Coeficiente de consanguinidad (COI) de la camada, con todas las generaciones registradas',
    },
    meaning: {
      below: 'Menos que un cruce entre {{relatives}}.',
      equal: 'Igual que un cruce entre {{relatives}}.',
      above: 'Más que un cruce entre {{relatives}}.',
      unrelated: 'El padre y la madre no comparten ningún antepasado registrado.',
      unknown:
        'Una cifra tranquilizaría, pero no significaría nada. Registra ambos padres y al menos un abuelo de cada lado.',
    },
    relatives: {
      secondCousins: 'primos segundos',
      firstCousins: 'primos hermanos',
      halfSiblings: 'medios hermanos',
      fullSiblings: 'hermanos completos, o entre progenitor y cría',
    },
    scale: {
      firstCousins: 'Primos',
      halfSiblings: 'Medios hermanos',
      fullSiblings: 'Hermanos completos',
    },
    explanation:
      'El COI es la probabilidad de que las dos copias de un gen procedan de la misma copia de un antepasado. Cuanto más alto, mayor es el riesgo de enfermedades hereditarias.',
    addAncestors: 'Añadir antepasados',
    commonAncestors: 'Antepasados comunes',
    share: '{{share}} del COI',
    clubFigures: 'Cifras que citan los clubes',
    clubFigure: 'COI de {{generationCount, number}} generaciones',
    distinctAncestors: '{{distinctCount, number}} antepasados distintos en {{knownCount, number}} casillas ocupadas',
    clubFootnote:
      'Los antepasados que aparecen por primera vez en la 5.ª o 10.ª generación cuentan como no emparentados.',
    completeness: 'Completitud del pedigrí',
    knownByGeneration: 'Antepasados conocidos por generación',
    generationKnown: 'Generación {{generation, number}}: {{share}} conocidos',
    equivalentGenerations: 'Generaciones completas equivalentes',
    ancestorCount: 'Antepasados distintos registrados',
    completenessFootnote:
      'Los antepasados desconocidos pueden ocultar consanguinidad, así que la cifra real puede ser mayor.',
  },
  mates: {
    action: 'Buscar pareja',
    title: 'Parejas para {{name}}',
    best: {
      own: 'Menor parentesco entre los tuyos',
      external: 'Menor parentesco',
    },
    group: {
      own: 'Tus animales, por COI de la camada',
      external: 'De otros criadores, por COI de la camada',
      unknown: 'Faltan datos para comparar',
    },
    shares: 'En común: {{name}}',
    noParents: 'Sin padres registrados',
    ancestor: 'Ascendiente en línea directa',
    descendant: 'Descendiente en línea directa',
    founderNotice: '{{name}} no tiene padres registrados, así que solo se pueden comparar sus descendientes.',
    empty: {
      title: 'Aún no hay parejas posibles',
      message: 'Añade un animal vivo del otro sexo y de la misma especie. Puede ser de otro criador.',
    },
    noMatches: {
      message: 'Ninguna pareja coincide con esta búsqueda y estos filtros.',
      action: 'Mostrar todas las parejas',
    },
    unknownSex: {
      title: '¿Macho o hembra?',
      message: 'Indica el sexo de {{name}} para ver las parejas posibles.',
    },
    anyAge: 'Cualquier edad',
    ageLimit: 'Menos de {{yearCount, number}} años',
  },
  relation: {
    parent: {
      male: 'Padre',
      female: 'Madre',
    },
    offspring: {
      male: 'Hijo',
      female: 'Hija',
    },
    fullSibling: {
      male: 'Hermano',
      female: 'Hermana',
    },
    halfSibling: {
      male: 'Medio hermano',
      female: 'Media hermana',
    },
    grandparent: {
      male: 'Abuelo',
      female: 'Abuela',
    },
    grandchild: {
      male: 'Nieto',
      female: 'Nieta',
    },
    parentSibling: {
      male: 'Tío',
      female: 'Tía',
    },
    siblingOffspring: {
      male: 'Sobrino',
      female: 'Sobrina',
    },
    firstCousin: {
      male: 'Primo hermano',
      female: 'Prima hermana',
    },
  },
  descendants: {
    title: 'Descendientes',
    action: 'Todos los descendientes',
    count_one: '{{count, number}} descendiente',
    count_other: '{{count, number}} descendientes',
    generationCount_one: '{{count, number}} generación',
    generationCount_other: '{{count, number}} generaciones',
    generation: 'Generación {{generation, number}}',
    emptyTitle: 'Aún no hay descendientes',
    emptyMessage: 'Registra una camada o elige a {{name}} como progenitor de otro animal.',
  },
};
