import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Sauvegarde et restauration',
  settingsTitle: 'Vos données',
  lastBackup: 'Dernière sauvegarde',
  lastBackupAt: 'Dernière sauvegarde : {{time}}',
  noBackup: 'Aucune sauvegarde',
  explanation: 'Une sauvegarde réunit tous vos arbres, animaux et photos en un seul fichier.',
  kinds: {
    manual: 'Sauvegarde',
    beforeRestore: 'Avant restauration',
    rawFiles: 'Données illisibles',
  },
  megabytes: '{{size, number}} Mo',
  gigabytes: '{{size, number}} Go',
  tables: {
    trees: 'Arbres',
    animals: 'Animaux',
    photos: 'Photos',
    breeding_plans: 'Projets d’élevage',
    litters: 'Portées',
  },
  missingPhotos_one:
    '{{count, number}} photo manquait sur le téléphone et ne figure donc pas dans cette sauvegarde. Toutes les fiches sont complètes.',
  missingPhotos_other:
    '{{count, number}} photos manquaient sur le téléphone et ne figurent donc pas dans cette sauvegarde. Toutes les fiches sont complètes.',
  keepAppOpen: 'Gardez l’application ouverte jusqu’à la fin.',
  create: {
    action: 'Créer une sauvegarde',
    progress: 'Création de la sauvegarde',
    doneTitle: 'Votre sauvegarde est prête',
    doneMessage:
      'Enregistrez maintenant une copie ailleurs, par exemple dans un cloud ou sur un ordinateur. Une sauvegarde sur ce téléphone disparaît avec lui.',
    failureTitle: 'Aucune sauvegarde créée',
  },
  share: 'Enregistrer ou envoyer',
  local: {
    title: 'Sauvegardes sur ce téléphone',
    footnote:
      'Elles disparaissent avec le téléphone ou si vous désinstallez l’application. Gardez aussi une copie ailleurs.',
    rawFiles:
      'Ces fichiers étaient illisibles quand une restauration les a remplacés. L’application ne peut pas les restaurer, mais un spécialiste pourra peut-être en récupérer des fiches.',
  },
  deletion: {
    action: 'Supprimer la sauvegarde',
    title: 'Supprimer cette sauvegarde ?',
    message: 'Vos fiches et les copies enregistrées ailleurs sont conservées.',
  },
  verify: {
    action: 'Vérifier la sauvegarde',
    progress: 'Vérification de la sauvegarde',
    progressMessage: 'Chaque fiche et chaque photo sont lues. Rien n’est modifié.',
    intactTitle: 'Cette sauvegarde est intacte',
    intactMessage: 'Chaque fiche et chaque photo est exactement telle qu’elle a été enregistrée.',
  },
  restore: {
    title: 'Restaurer',
    fromFile: 'Restaurer depuis un fichier',
    fromBackup: 'Restaurer une sauvegarde',
    action: 'Restaurer cette sauvegarde',
    chooseTitle: 'Retrouvez vos données',
    chooseMessage: 'Choisissez une sauvegarde de cette application. Vous verrez son contenu avant tout remplacement.',
    chooseFile: 'Choisir le fichier',
    chooseAgain: 'Choisir à nouveau',
    reviewTitle: 'Prêt à restaurer',
    reviewMessage: 'La sauvegarde du {{time}} a passé toutes les vérifications.',
    now: 'Avant',
    after: 'Après',
    currentData: {
      readable:
        'Toutes les fiches et photos de l’application seront remplacées. Elles sont d’abord gardées sur ce téléphone dans une sauvegarde « Avant restauration », pour pouvoir revenir en arrière.',
      unreadable:
        'Les données impossibles à ouvrir seront remplacées. Une copie en est d’abord gardée avec les sauvegardes de ce téléphone.',
    },
    replace: 'Remplacer mes données',
    progress: 'Restauration de vos données',
    doneTitle: 'Sauvegarde restaurée',
    failureTitle: 'Rien n’a été restauré',
    comparison: '{{label}} : {{currentCount, number}} avant, {{restoredCount, number}} après la restauration',
  },
  cloud: {
    title: 'Sauvegarde dans le cloud',
    switch: {
      allFiles: 'Inclure dans la sauvegarde iCloud',
      databaseOnly: 'Inclure dans la sauvegarde Google',
      unavailable: 'Inclure dans la sauvegarde cloud',
    },
    coverage: {
      allFiles:
        'Couvre vos fiches, vos photos et les sauvegardes de ce téléphone, si la sauvegarde iCloud est activée et dispose d’assez d’espace.',
      databaseOnly:
        'Couvre vos fiches mais pas vos photos, si la sauvegarde du téléphone est activée. Au-delà de 25 Mo, Android ne sauvegarde rien. Pour protéger vos photos, créez une sauvegarde.',
      unavailable: 'Cette version de l’application ne peut pas modifier la sauvegarde cloud du téléphone.',
    },
    withoutPhotos: 'Fiches seules, sans les photos',
  },
  reminder: {
    firstTitle: 'Protégez vos données',
    firstMessage: 'Elles n’existent que sur ce téléphone et ne vous suivront pas sur le prochain.',
    outdatedTitle: 'Pensez à sauvegarder',
    outdatedMessage: 'Vos données ont changé depuis votre dernière sauvegarde du {{date, date}}.',
    dismiss: 'Me le rappeler plus tard',
  },
  failureTitles: {
    backupDamaged: 'Sauvegarde endommagée',
    notABackup: 'Ce n’est pas une sauvegarde',
    backupTooNew: 'Créée par une version plus récente',
    backupTooLarge: 'Sauvegarde trop volumineuse',
    notEnoughSpace: 'Espace insuffisant',
  },
};

export const backupFailures: typeof english.backupFailures = {
  backupDamaged:
    'Ce fichier est incomplet ou a été modifié. Essayez une autre copie. Vos données n’ont pas été modifiées.',
  notABackup:
    'Choisissez un fichier zip créé par cette application. Son nom commence en général par « pedigree-backup ». Vos données n’ont pas été modifiées.',
  backupTooNew: 'Mettez l’application à jour pour restaurer cette sauvegarde. Vos données n’ont pas été modifiées.',
  backupTooLarge:
    'Une sauvegarde peut contenir 500 Mo de fiches et 250 000 fichiers de 50 Mo au plus. Vos données n’ont pas été modifiées.',
  notEnoughSpace:
    'Libérez au moins {{missingMegabyteCount, number}} Mo sur ce téléphone et réessayez. Vos données n’ont pas été modifiées.',
  recordsUnreadable:
    'Certaines données n’ont pas pu être lues. Fermez et rouvrez l’application, puis réessayez. Conservez vos sauvegardes précédentes.',
};
