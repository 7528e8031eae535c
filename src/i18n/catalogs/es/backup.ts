import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Copia de seguridad y restauración',
  settingsTitle: 'Tus datos',
  lastBackup: 'Última copia de seguridad',
  lastBackupAt: 'Última copia: {{time}}',
  noBackup: 'Aún no hay copia',
  explanation: 'Una copia de seguridad es un solo archivo con todos tus árboles, animales y fotos.',
  kinds: {
    manual: 'Copia',
    beforeRestore: 'Antes de restaurar',
    rawFiles: 'Datos ilegibles',
  },
  megabytes: '{{size, number}} MB',
  gigabytes: '{{size, number}} GB',
  tables: {
    trees: 'Árboles',
    animals: 'Animales',
    photos: 'Fotos',
    breeding_plans: 'Planes de cría',
    litters: 'Camadas',
  },
  missingPhotos_one:
    'Faltaba {{count, number}} foto en el teléfono, así que no está en esta copia. Todos los registros están completos.',
  missingPhotos_other:
    'Faltaban {{count, number}} fotos en el teléfono, así que no están en esta copia. Todos los registros están completos.',
  keepAppOpen: 'Mantén la app abierta hasta que termine.',
  create: {
    action: 'Crear copia de seguridad',
    progress: 'Creando la copia',
    doneTitle: 'Tu copia está lista',
    doneMessage:
      'Ahora guárdala en otro lugar, como la nube o un ordenador. Una copia en este teléfono se pierde con el teléfono.',
    failureTitle: 'No se ha creado la copia',
  },
  share: 'Guardar o enviar',
  local: {
    title: 'Copias en este teléfono',
    footnote: 'Se pierden con el teléfono o si desinstalas la app. Guarda también una copia en otro lugar.',
    rawFiles:
      'Estos archivos no se podían leer cuando una restauración los sustituyó. La app no puede restaurarlos, pero un especialista quizá pueda rescatar registros.',
  },
  deletion: {
    action: 'Eliminar copia',
    title: '¿Eliminar esta copia?',
    message: 'Tus registros y las copias guardadas en otro lugar se conservan.',
  },
  verify: {
    action: 'Comprobar copia',
    progress: 'Comprobando la copia',
    progressMessage: 'Se están leyendo todos los registros y fotos. No se cambia nada.',
    intactTitle: 'Esta copia está intacta',
    intactMessage: 'Todos sus registros y fotos están tal como se guardaron.',
  },
  restore: {
    title: 'Restaurar',
    fromFile: 'Restaurar desde archivo',
    fromBackup: 'Restaurar una copia',
    action: 'Restaurar esta copia',
    chooseTitle: 'Recupera tus registros',
    chooseMessage: 'Elige una copia de esta app. Verás su contenido antes de sustituir nada.',
    chooseFile: 'Elegir archivo',
    chooseAgain: 'Volver a elegir',
    reviewTitle: 'Todo listo para restaurar',
    reviewMessage: 'La copia del {{time}} superó todas las comprobaciones.',
    now: 'Ahora',
    after: 'Después',
    currentData: {
      readable:
        'Se sustituirán todos los registros y fotos de la app. Primero se guardan en este teléfono como copia «Antes de restaurar», para que puedas volver atrás.',
      unreadable:
        'Se sustituirán los registros que no se pudieron abrir. Primero se guardan junto a las copias de este teléfono.',
    },
    replace: 'Sustituir mis registros',
    progress: 'Restaurando tus registros',
    doneTitle: 'Copia restaurada',
    failureTitle: 'No se ha restaurado nada',
    comparison: '{{label}}: {{currentCount, number}} ahora, {{restoredCount, number}} después de restaurar',
  },
  cloud: {
    title: 'Copia en la nube',
    switch: {
      allFiles: 'Incluir en la copia de iCloud',
      databaseOnly: 'Incluir en la copia de Google',
      unavailable: 'Incluir en la copia en la nube',
    },
    coverage: {
      allFiles:
        'Incluye tus registros, fotos y las copias de este teléfono, si la copia de iCloud está activada y tiene espacio.',
      databaseOnly:
        'Incluye tus registros, pero no tus fotos, si la copia del teléfono está activada. Android los omite si superan 25 MB. Para proteger tus fotos, crea una copia de seguridad.',
      unavailable: 'Esta versión de la app no puede cambiar la copia en la nube del teléfono.',
    },
    withoutPhotos: 'Solo registros, sin fotos',
  },
  reminder: {
    firstTitle: 'Protege tus registros',
    firstMessage: 'Solo existen en este teléfono y no pasarán a uno nuevo.',
    outdatedTitle: 'Toca hacer otra copia',
    outdatedMessage: 'Tus registros han cambiado desde tu última copia del {{date, date}}.',
    dismiss: 'Recordármelo más tarde',
  },
  failureTitles: {
    backupDamaged: 'Copia de seguridad dañada',
    notABackup: 'No es una copia de seguridad',
    backupTooNew: 'Creada con una versión más reciente',
    backupTooLarge: 'Copia demasiado grande',
    notEnoughSpace: 'No hay espacio suficiente',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged:
    'Este archivo está incompleto o ha sido alterado. Prueba con otra copia. Tus registros no han cambiado.',
  notABackup:
    'Elige un archivo zip creado por esta app. Su nombre suele empezar por «pedigree-backup». Tus registros no han cambiado.',
  backupTooNew: 'Actualiza la app para restaurar esta copia. Tus registros no han cambiado.',
  backupTooLarge:
    'Una copia admite 500 MB de registros y 250.000 archivos de hasta 50 MB cada uno. Tus registros no han cambiado.',
  notEnoughSpace:
    'Libera al menos {{missingMegabyteCount, number}} MB en este teléfono y vuelve a intentarlo. Tus registros no han cambiado.',
  recordsUnreadable:
    'No se pudieron leer algunos registros. Cierra y abre la app y vuelve a intentarlo. Conserva tus copias anteriores.',
};
