import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Certificat de généalogie',
  plannedLitterHeading: 'Pedigree d’une portée prévue',
  statement: 'Je certifie qu’à ma connaissance ce pedigree est exact.',
  plannedLitterStatement: 'Cette portée est prévue et n’est pas encore née.',
  issuerNote: 'Établi par l’éleveur, et non par un livre des origines.',
  soldTo: 'Acheteur',
  preparedFor: 'Établi pour',
  signature: 'Signature',
  date: 'Date',
  grandparents: {
    sire: 'Grand-père',
    dam: 'Grand-mère',
  },
  ancestor: {
    registrationNo: 'N°',
    born: 'Naiss.',
    died: 'Décès',
  },
  export: {
    title: 'Certificat',
    preview: 'Aperçu du certificat {{name, withDe}}',
    knownAncestors: 'Ancêtres connus : {{knownCount, number}} sur {{totalCount, number}}',
    generations: 'Générations',
    detailHints: {
      generation3: 'Chaque ancêtre figure avec tous ses détails.',
      generation4: 'La 4e génération indique le nom et le numéro d’inscription.',
      generation5: 'La 5e génération n’indique que le nom.',
    },
    paperSize: 'Format du papier',
    paperSizes: {
      a4: 'A4',
      letter: 'Lettre US',
    },
    share: 'Partager le PDF',
    sharing: 'Création du PDF…',
    overflowTitle: 'Trop de texte pour une page',
    overflowMessage:
      'Choisissez moins de générations, ou raccourcissez les races, couleurs et champs personnalisés les plus longs.',
    fallbackFileName: 'Pedigree',
    printsCoi: 'Imprimer la consanguinité (COI)',
    coiHint: '{{coi}}, sur toutes les générations enregistrées',
    incompleteTitle_one: '{{count, number}} animal à compléter',
    incompleteTitle_other: '{{count, number}} animaux à compléter',
    incompleteMessage: 'Un livre des origines peut refuser un pedigree incomplet. Touchez un animal pour le compléter.',
    missingFields: 'Manque : {{labels}}',
    showAllIncomplete: 'Tout afficher ({{total, number}})',
    coiUnknown: 'Trop peu de données pour l’imprimer ici',
  },
  profile: {
    title: 'Profil d’éleveur',
    emptyHint: 'Ajoutez votre nom et vos coordonnées',
    hint: 'Imprimé en haut de chaque certificat. Laissez vide ce que vous préférez ne pas partager.',
    kennelName: 'Nom de l’élevage ou affixe',
    breederName: 'Votre nom',
    breederAddress: 'Adresse',
    breederContact: 'Téléphone, e-mail ou site web',
    addLogo: 'Ajouter un logo',
    changeLogo: 'Changer de logo',
    removeLogo: 'Retirer le logo',
    logoHint: 'Une image carrée convient le mieux',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'Le certificat {{name, withDe}} contient trop de texte pour une page. Exportez-le seul, avec moins de générations.',
};
