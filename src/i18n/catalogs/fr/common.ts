import type * as english from '../en/common';

export const common: typeof english.common = {
  add: 'Ajouter',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  edit: 'Modifier',
  ok: 'OK',
  retry: 'Réessayer',
  save: 'Enregistrer',
  search: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  noMatches: 'Aucun résultat',
  unknown: 'Inconnu',
  tabs: {
    animals: 'Animaux',
    breeding: 'Élevage',
    trees: 'Arbres',
    settings: 'Réglages',
  },
  discard: {
    title: 'Abandonner vos modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer',
  },
  error: {
    title: 'Un problème est survenu',
    message: 'Vos données enregistrées sont intactes. Réessayez ou relancez l’application.',
    actionTitle: 'Cela n’a pas fonctionné',
    loadTitle: 'Chargement impossible',
    details: 'Détails techniques',
  },
  startupFailure: {
    title: 'Impossible d’ouvrir vos données',
    message:
      'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez. Ne désinstallez pas l’application : vos données seraient effacées.',
  },
  notFound: {
    title: 'Cette page n’existe pas',
    message: 'Le lien est peut-être obsolète.',
    action: 'Voir vos animaux',
  },
  date: {
    dayHint: 'JJ',
    monthHint: 'MM',
    yearHint: 'AAAA',
    openCalendar: '{{label}} : choisir dans le calendrier',
  },
  age: {
    days_one: '{{count, number}} jour',
    days_other: '{{count, number}} jours',
    weeks_one: '{{count, number}} semaine',
    weeks_other: '{{count, number}} semaines',
    months_one: '{{count, number}} mois',
    months_other: '{{count, number}} mois',
    years_one: '{{count, number}} an',
    years_other: '{{count, number}} ans',
    approximate: 'environ {{age}}',
  },
  loading: 'Chargement',
  moreActions: 'Autres actions',
  noTree: {
    title: 'Pas encore d’arbre',
    message: 'Les animaux, projets et portées sont rangés dans un arbre.',
    action: 'Aller aux arbres',
  },
  next: 'Suivant',
};

export const commonFailures: typeof english.commonFailures = {
  required: 'Veuillez remplir ce champ.',
  invalidValue: 'Cette valeur n’est pas valide.',
  invalidDate: 'Saisissez une date au format {{dateHint}}.',
  incompleteDate: 'Saisissez le jour, le mois et l’année.',
  dateInFuture: 'Cette date ne peut pas être dans le futur.',
  tooLong: 'Utilisez au plus {{maxLength, number}} caractères.',
  outOfRange: 'Saisissez un nombre entier de {{minimum, number}} à {{maximum, number}}.',
  recordNotFound: 'Cette fiche a été supprimée.',
  storageFull: 'Le stockage du téléphone est plein : rien n’a été enregistré. Libérez de l’espace et réessayez.',
  printTimeout: 'La création du PDF a pris trop de temps. Fermez d’autres applications et réessayez.',
  databaseTooNew:
    'Vos données proviennent d’une version plus récente de l’application. Mettez-la à jour pour les ouvrir.',
  limitReached: 'Cela nécessite Premium.',
  cancelled: 'Annulé. Rien n’a été modifié.',
};
