import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  ok: 'Aceptar',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  clearSearch: 'Borrar búsqueda',
  noMatches: 'Sin resultados',
  unknown: 'Desconocido',
  tabs: {
    animals: 'Animales',
    breeding: 'Cría',
    trees: 'Árboles',
    settings: 'Ajustes',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  error: {
    title: 'Algo ha fallado',
    message: 'Tus datos guardados están a salvo. Reinténtalo o vuelve a abrir la app.',
    actionTitle: 'No se ha podido completar',
    loadTitle: 'No se ha podido cargar',
    details: 'Detalles técnicos',
  },
  startupFailure: {
    title: 'No se han podido abrir tus datos',
    message:
      'No se ha eliminado nada. Comprueba que el teléfono tiene espacio libre y reinténtalo. No desinstales la app: se borrarían tus datos.',
  },
  notFound: {
    title: 'Esta página no existe',
    message: 'Puede que el enlace haya caducado.',
    action: 'Ir a tus animales',
  },
  date: {
    dayHint: 'DD',
    monthHint: 'MM',
    yearHint: 'AAAA',
    openCalendar: '{{label}}: elegir en el calendario',
  },
  age: {
    days_one: '{{count, number}} día',
    days_other: '{{count, number}} días',
    weeks_one: '{{count, number}} semana',
    weeks_other: '{{count, number}} semanas',
    months_one: '{{count, number}} mes',
    months_other: '{{count, number}} meses',
    years_one: '{{count, number}} año',
    years_other: '{{count, number}} años',
    approximate: 'aprox. {{age}}',
  },
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Rellena este campo.',
  invalidValue: 'Este valor no es válido.',
  invalidDate: 'Escribe una fecha como {{dateHint}}.',
  incompleteDate: 'Escribe el día, el mes y el año.',
  dateInFuture: 'Esta fecha no puede ser futura.',
  tooLong: 'Usa como máximo {{maxLength, number}} caracteres.',
  outOfRange: 'Escribe un número entero de {{minimum, number}} a {{maximum, number}}.',
  recordNotFound: 'Este registro se ha eliminado.',
  storageFull: 'El almacenamiento está lleno y no se ha guardado nada. Libera espacio y reinténtalo.',
  printTimeout: 'Crear el PDF ha tardado demasiado. Cierra otras apps y reinténtalo.',
  databaseTooNew: 'Tus datos se guardaron con una versión más reciente de la app. Actualízala para abrirlos.',
  limitReached: 'Esto requiere Premium.',
};
