import type * as english from '../en/breeding';

export const breeding: typeof english.breeding = {
  activeCount_one: '{{count, number}} projet en cours',
  activeCount_other: '{{count, number}} projets en cours',
  lists: {
    active: 'En cours',
    litters: 'Portées',
    finished: 'Terminés',
  },
  agenda: {
    thisWeek: 'Cette semaine',
    later: 'Plus tard',
    emptyTitle: 'Aucun projet en cours',
    emptyMessage: 'Planifiez une saillie pour compter les jours avant la mise bas et voir les tâches de la semaine.',
  },
  finished: {
    emptyTitle: 'Aucun projet terminé',
    emptyMessage: 'Les projets menés à terme, en échec ou annulés restent ici avec leur journal.',
  },
  status: {
    planned: 'Prévu',
    mated: 'Saillie',
    pregnant: 'Gestante',
    delivered: 'A mis bas',
    failed: 'Échec',
    cancelled: 'Annulé',
    overdue: 'Terme dépassé',
  },
  mating: {
    notYet: 'Pas encore saillie',
    none: 'Sans date de saillie',
    plannedFor: 'Prévu le {{date}}',
    matedOn: 'Saillie le {{date}}',
    dated: 'Date de saillie : {{date}}',
  },
  due: {
    today: 'Terme ce jour',
    future: 'Terme le {{date}}',
    past: 'Était prévu le {{date}}',
    inDays_one: 'Terme dans {{count, number}} jour',
    inDays_other: 'Terme dans {{count, number}} jours',
    overdueDays_one: 'Terme dépassé de {{count, number}} jour',
    overdueDays_other: 'Terme dépassé de {{count, number}} jours',
  },
  countdown: {
    remaining_one: 'jour restant',
    remaining_other: 'jours restants',
    overdue_one: 'jour de retard',
    overdue_other: 'jours de retard',
    day: 'Jour {{elapsedDays, number}} sur {{gestationDays, number}}',
  },
  timeline: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    noDate: 'Non définie',
    late: 'En retard · {{date}}',
  },
  field: {
    matingDate: 'Date de saillie',
    gestationDays: 'Jours de gestation',
    dueDate: 'Terme prévu',
  },
  form: {
    newTitle: 'Nouveau projet',
    editTitle: 'Modifier le projet',
    dates: 'Dates',
    gestationHint:
      'Valeur par défaut ({{speciesName}}) : {{gestationDays, number}}. Un autre nombre ne vaut que pour ce projet.',
    firstGestationHint:
      'Indiquez les jours entre la saillie et la naissance. Ils deviennent la valeur par défaut de l’espèce ({{speciesName}}).',
  },
  action: {
    add: 'Planifier une saillie',
    recordMating: 'Enregistrer la saillie',
    confirmPregnancy: 'Confirmer la gestation',
    repeat: 'Replanifier ce couple',
  },
  finish: {
    failed: {
      action: 'Marquer comme échec',
      title: 'Marquer ce projet comme un échec ?',
    },
    cancelled: {
      action: 'Annuler le projet',
      title: 'Annuler ce projet ?',
    },
    message:
      'Le projet passe dans « Terminés » avec son journal et ne peut pas être rouvert. Vous pourrez replanifier ce couple.',
    keep: 'Garder en cours',
  },
  deletion: {
    action: 'Supprimer le projet',
    title: 'Supprimer ce projet ?',
    notes_one: '{{count, number}} note du journal sera supprimée.',
    notes_other: '{{count, number}} notes du journal seront supprimées.',
    litter: 'La portée et ses animaux sont conservés.',
  },
  journal: {
    title: 'Journal',
    add: 'Ajouter une note',
    newTitle: 'Nouvelle note',
    editTitle: 'Modifier la note',
    text: 'Note',
    date: 'Date',
    emptyTitle: 'Écrire la première note',
    examples: 'Appétit, poids, comportement, vétérinaire',
    lockedTitle: 'Les notes sont verrouillées',
    lockedMessage: 'Ajoutez des notes datées avec Premium.',
    delete: 'Supprimer la note',
    deleteTitle: 'Supprimer cette note ?',
  },
  reminders: {
    title: 'Rappels',
    hint: 'Le matin du terme et de chaque étape',
    channelName: 'Rappels d’élevage',
    blockedTitle: 'Notifications désactivées',
    blockedMessage: 'Vous ne recevrez les rappels qu’après avoir autorisé les notifications de cette application.',
    allow: 'Autoriser les notifications',
    body: {
      mating: 'La saillie est prévue aujourd’hui.',
      due: 'La mise bas est prévue aujourd’hui.',
      milestone: 'Aujourd’hui : {{label}}',
    },
  },
  milestones: {
    title: 'Étapes',
    manage: 'Modifier les étapes',
    add: 'Ajouter une étape',
    addStarters: 'Utiliser ces étapes',
    newTitle: 'Nouvelle étape',
    editTitle: 'Modifier l’étape',
    emptyTitle: 'Aucune étape',
    explanation: 'Chaque projet et portée de cette espèce affiche ses étapes datées, prêtes à cocher.',
    label: 'Tâche',
    anchorLabel: 'Point de départ',
    anchor: {
      mating: 'Après la saillie',
      birth: 'Après la naissance',
    },
    offset: {
      mating: 'Jour {{dayOffset, number}} après la saillie',
      birth: 'Jour {{dayOffset, number}} après la naissance',
    },
    dayOffset: 'Nombre de jours',
    day: 'Jour {{dayOffset, number}}',
    delete: 'Supprimer l’étape',
    deleteMessage: 'Elle sera retirée de tous les projets et portées de cette espèce.',
    starter: {
      pregnancyCheck: 'Palpation',
      nestBox: 'Pose de la boîte à nid',
      weaning: 'Sevrage',
    },
  },
};

export const breedingFailures: typeof english.breedingFailures = {
  invalidPlanTransition: 'Cette action est impossible dans l’état actuel du projet.',
  parentsFollowLitter: 'Ce projet a une portée. Modifiez les parents dans la portée, le projet suivra.',
  damRequired: 'Choisissez la mère.',
  pairedInOtherTree: '{{parentName}} est dans un autre arbre.',
  damDiedBeforeMating: 'Ne peut pas suivre la mort de la mère {{parentName}} ({{deathDate, date}}).',
  matingAfterBirth: 'Ne peut pas suivre la naissance de la portée ({{birthDate, date}}).',
};
