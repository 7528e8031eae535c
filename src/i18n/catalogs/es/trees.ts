import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Añadir árbol',
  active: 'Activo',
  treeCount_one: '{{count, number}} árbol',
  treeCount_other: '{{count, number}} árboles',
  openHint: 'Muestra los animales de este árbol',
  switcherTitle: 'Tus árboles',
  unlimited: 'Árboles ilimitados',
  empty: {
    title: 'Aún no hay árboles',
    message: 'Un árbol reúne los animales de una línea o especie, con todos sus antepasados.',
    action: 'Crear un árbol',
  },
  upgrade: {
    title: '¿Más de una línea?',
    message: 'Con Premium, cada línea o especie tiene su propio árbol.',
  },
  form: {
    title: 'Nuevo árbol',
    name: 'Nombre del árbol',
    namePlaceholder: 'p. ej., Mi criadero',
    species: '¿Qué animales tienes?',
    moreSpecies: 'Más',
  },
  delete: {
    label: 'Eliminar {{name}}',
    title: 'Eliminar árbol',
    warningTitle: 'Esto no se puede deshacer',
    warning_one: 'También se eliminará {{count, number}} animal, con todas las fotos, planes de cría y camadas.',
    warning_other:
      'También se eliminarán sus {{count, number}} animales, con todas las fotos, planes de cría y camadas.',
    warningWithoutAnimals: 'Este árbol no tiene animales. Si tiene planes de cría o camadas, también se eliminarán.',
    instruction: 'Para confirmar, escribe «{{name}}».',
  },
  edit: {
    label: 'Editar {{name}}',
    title: 'Editar árbol',
    defaults: 'Para animales nuevos',
    defaultsHint: 'Los animales que ya están en este árbol conservan su especie.',
  },
};
