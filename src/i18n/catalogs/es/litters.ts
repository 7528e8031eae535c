import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Camadas',
  detailTitle: 'Camada',
  emptyTitle: 'Aún no hay camadas',
  emptyMessage: 'Registra un parto, con o sin plan, y añade todas las crías de una vez.',
  bornCount_one: '{{count, number}} nacido',
  bornCount_other: '{{count, number}} nacidos',
  aliveCount_one: '{{count, number}} vivo',
  aliveCount_other: '{{count, number}} vivos',
  unrecordedCount_one: '{{count, number}} aún sin registrar',
  unrecordedCount_other: '{{count, number}} aún sin registrar',
  recorded: 'Registrados',
  exporting: 'Creando los certificados',
  field: {
    birthDate: 'Nacimiento',
    bornCount: 'Nacidos',
    aliveCount: 'Vivos',
  },
  action: {
    record: 'Registrar camada',
    edit: 'Editar camada',
    addOffspring: 'Añadir crías',
    openPlan: 'Abrir plan de cría',
    export: 'Exportar los certificados',
  },
  form: {
    increase: '{{label}}: uno más',
    decrease: '{{label}}: uno menos',
    createsOffspring: 'Crear sus fichas',
    offspringCount: 'Cantidad',
    offspringLabel: 'Cría {{position, number}}: {{label}}',
    offspringHint:
      'Deja los nombres sugeridos o escribe otros. Los padres, la especie, la raza y el nacimiento ya están incluidos.',
    existingCount_one: 'Ya hay {{count, number}} animal con esta madre y fecha, y se une a la camada.',
    existingCount_other: 'Ya hay {{count, number}} animales con esta madre y fecha, y se unen a la camada.',
    lockedCount_one: 'Añade {{count, number}} más con Premium',
    lockedCount_other: 'Añade {{count, number}} más con Premium',
    lockedHint:
      'La versión gratuita admite {{limit, number}} animales. Puedes guardar ahora y añadir el resto después.',
  },
  correction: {
    title_one: '¿Actualizar también {{count, number}} animal?',
    title_other: '¿Actualizar también {{count, number}} animales?',
    message: 'Los animales de esta camada pueden tomar la fecha o el padre corregidos.',
    damMessage: 'La madre ha cambiado. Los animales que conserven la anterior saldrán de esta camada.',
    litterOnly: 'Solo la camada',
    litterAndAnimals: 'Actualizar animales',
  },
  deletion: {
    action: 'Eliminar camada',
    title: '¿Eliminar esta camada?',
    message: 'Se eliminan sus cifras y notas. Sus animales siguen en el árbol.',
  },
  history: {
    birthLitter: 'Camada de origen',
    parentLitters: 'Camadas como progenitor',
    plans: 'Planes de cría',
    meanBorn: 'Media de nacidos',
    emptyTitle: 'Aún no hay camadas ni planes',
    emptyMessage: 'Aquí aparecen la camada en que nació este animal y sus propias camadas y planes.',
  },
  planChoice: {
    title: '¿Es la camada de {{pair}}?',
    message: 'El plan de cría de esta pareja sigue esperando su camada.',
    accept: 'Añadir a este plan',
    decline: 'Guardar aparte',
  },
  newborn: 'Recién nacido',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Este plan ya tiene una camada.',
  birthBeforeMating: 'No puede ser anterior a la monta ({{matingDate, date}}).',
  aliveExceedsBorn: 'No puede superar el número de nacidos ({{bornCount, number}}).',
  animalsExceedBorn: 'Los nacidos no pueden ser menos que los animales de la camada ({{animalCount, number}}).',
};
