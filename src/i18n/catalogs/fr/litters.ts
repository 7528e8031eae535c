import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Portées',
  detailTitle: 'Portée',
  emptyTitle: 'Aucune portée',
  emptyMessage: 'Enregistrez une naissance, avec ou sans projet, et ajoutez tous les petits en une fois.',
  bornCount_one: '{{count, number}} né',
  bornCount_other: '{{count, number}} nés',
  aliveCount_one: '{{count, number}} vivant',
  aliveCount_other: '{{count, number}} vivants',
  unrecordedCount_one: '{{count, number}} pas encore enregistré',
  unrecordedCount_other: '{{count, number}} pas encore enregistrés',
  recorded: 'Enregistrés',
  exporting: 'Création des certificats',
  field: {
    birthDate: 'Naissance',
    bornCount: 'Nés',
    aliveCount: 'Vivants',
  },
  action: {
    record: 'Enregistrer la portée',
    edit: 'Modifier la portée',
    addOffspring: 'Ajouter des petits',
    openPlan: 'Ouvrir le projet d’élevage',
    export: 'Exporter les certificats',
  },
  form: {
    increase: '{{label}} : un de plus',
    decrease: '{{label}} : un de moins',
    createsOffspring: 'Créer leurs fiches',
    offspringCount: 'Nombre',
    offspringLabel: 'Petit {{position, number}} : {{label}}',
    offspringHint:
      'Gardez les noms proposés ou saisissez les vôtres. Parents, espèce, race et date de naissance sont préremplis.',
    existingCount_one: '{{count, number}} animal de cette mère né ce jour-là existe déjà et rejoint la portée.',
    existingCount_other:
      '{{count, number}} animaux de cette mère nés ce jour-là existent déjà et rejoignent la portée.',
    lockedCount_one: 'En ajouter {{count, number}} de plus avec Premium',
    lockedCount_other: 'En ajouter {{count, number}} de plus avec Premium',
    lockedHint:
      'La version gratuite est limitée à {{limit, number}} animaux. Vous pouvez enregistrer et ajouter les autres plus tard.',
  },
  correction: {
    title_one: 'Modifier aussi {{count, number}} animal ?',
    title_other: 'Modifier aussi {{count, number}} animaux ?',
    message: 'Les animaux de cette portée peuvent reprendre la date de naissance ou le père corrigés.',
    damMessage: 'La mère a changé. Les animaux qui gardent leur ancienne mère quittent cette portée.',
    litterOnly: 'Portée seulement',
    litterAndAnimals: 'Modifier les animaux',
  },
  deletion: {
    action: 'Supprimer la portée',
    title: 'Supprimer cette portée ?',
    message: 'Ses chiffres et ses notes seront supprimés. Ses animaux restent dans l’arbre.',
  },
  history: {
    birthLitter: 'Portée d’origine',
    parentLitters: 'Portées comme parent',
    plans: 'Projets d’élevage',
    meanBorn: 'Nés en moyenne',
    emptyTitle: 'Aucune portée ni aucun projet',
    emptyMessage: 'La portée d’origine de cet animal, ses propres portées et ses projets s’affichent ici.',
  },
  planChoice: {
    title: 'Est-ce la portée {{pair, withDe}} ?',
    message: 'Le projet d’élevage de ce couple attend encore sa portée.',
    accept: 'Rattacher à ce projet',
    decline: 'Enregistrer à part',
  },
  newborn: 'Nouveau-né',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Ce projet a déjà une portée.',
  birthBeforeMating: 'Ne peut pas précéder la saillie ({{matingDate, date}}).',
  aliveExceedsBorn: 'Ne peut pas dépasser le nombre de nés ({{bornCount, number}}).',
  animalsExceedBorn:
    'Le nombre de nés ne peut pas être inférieur à celui des animaux de la portée ({{animalCount, number}}).',
};
