import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {
  premium: 'Premium',
  title: 'De la place pour toute la lignée',
  allAnimalsUsed: 'Vous avez atteint la limite gratuite de {{limit, number}} animaux.',
  limit: {
    animals: 'La version gratuite est limitée à {{limit, number}} animaux.',
    trees: 'La version gratuite est limitée à {{limit, number}} arbre.',
    activePlans: 'La version gratuite suit {{limit, number}} projet d’élevage à la fois.',
    journalNotes: 'Les notes du journal sont verrouillées dans la version gratuite.',
  },
  subtitle: 'Premium lève les limites.',
  benefit: {
    animals: {
      title: 'Animaux illimités',
      description: 'Chaque portée et chaque ancêtre',
    },
    trees: {
      title: 'Plusieurs arbres',
      description: 'Un par lignée ou par espèce',
    },
    journal: {
      title: 'Journal d’élevage complet',
      description: 'Des projets sans limite, avec notes',
    },
  },
  ownership: 'Vos données restent à vous, avec ou sans Premium.',
  buy: 'Acheter Premium',
  restore: 'Restaurer les achats',
  active: {
    title: 'Premium est activé',
    message: 'Merci. Toutes les limites sont levées.',
    continue: 'Continuer',
  },
  result: {
    pending: {
      title: 'Paiement en attente',
      message: 'Premium s’activera dès que votre banque aura confirmé le paiement. Inutile de payer à nouveau.',
    },
    cancelled: {
      title: 'Achat annulé',
      message: 'Rien n’a changé. Vous pouvez acheter Premium à tout moment.',
    },
    refused: {
      title: 'Paiement refusé',
      message: 'Vérifiez vos informations ou essayez un autre moyen de paiement.',
    },
    refunded: {
      title: 'Cet achat a été remboursé',
      message:
        'Les limites gratuites s’appliquent à nouveau. Vous pouvez toujours consulter et modifier toutes vos données.',
    },
    notFound: {
      title: 'Aucun achat trouvé',
      message:
        'Premium acheté sur un autre téléphone ou avant une réinstallation ? Votre code de récupération le rétablit.',
    },
    unreachable: {
      title: 'Boutique injoignable, réessayez plus tard',
      message: 'L’achat et la restauration nécessitent une connexion. Tout le reste fonctionne hors ligne.',
    },
  },
  terms: 'Un seul paiement, dans le navigateur. Sans abonnement.',
  recoveryCode: {
    label: 'Code de récupération',
    explanation:
      'Gardez-le en lieu sûr. Il sert à restaurer Premium sur un nouveau téléphone et ne figure pas dans vos sauvegardes.',
    copy: 'Copier le code',
    copied: 'Copié',
    enter: 'Saisir le code',
    title: 'Bon retour parmi nous',
    instructions:
      'Saisissez le code reçu à l’achat de Premium. Il figure aussi dans les réglages de l’application sur votre autre téléphone.',
    restore: 'Restaurer Premium',
  },
  aboveAnimalLimit: 'Vous gardez vos {{animalCount, number}} animaux. Pour en ajouter, il faut Premium.',
};

export const paywallFailures: typeof english.paywallFailures = {
  recoveryCodeInvalid: 'Vérifiez le code. Il compte 16 lettres et chiffres.',
  recoveryCodeUnknown: 'Aucun achat ne correspond à ce code. Vérifiez la saisie.',
  purchaseRefunded: 'Cet achat a été remboursé.',
  purchasePending: 'Le paiement est en attente. Réessayez une fois qu’il aura abouti.',
  storeUnreachable: 'Boutique injoignable, réessayez plus tard',
};
