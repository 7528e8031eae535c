import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {
  preparing: 'Préparation du fichier…',
  share: 'Partager le fichier',
  spreadsheet: {
    action: 'Exporter un tableau',
    filtered: 'Filtre actuel',
    fileType: 'Type de fichier',
    xlsx: {
      title: 'Excel (.xlsx)',
      hint: 'Pour Excel, Numbers et Google Sheets',
    },
    csv: {
      title: 'CSV (.csv)',
      hint: 'Pour d’autres logiciels d’élevage',
    },
    contents:
      'Contient les parents, étiquettes, champs personnalisés, prix, notes sur l’acheteur et notes privées. Les photos, projets et portées ne sont que dans une sauvegarde.',
  },
  pedigreeFile: {
    action: 'Envoyer le pedigree à un acheteur',
    title: 'Fichier de pedigree',
    ancestorCount_one: 'Avec {{count, number}} ancêtre',
    ancestorCount_other: 'Avec {{count, number}} ancêtres',
    complete: {
      title: 'Toutes les générations connues',
      hint: 'Les ancêtres que l’acheteur a déjà sont reconnus : les taux de consanguinité restent justes.',
    },
    private: {
      title: 'Rien de privé',
      hint: 'Seulement ce qu’imprime un certificat. Ni prix, ni étiquettes, ni notes.',
    },
    direct: {
      title: 'Aucun compte requis',
      hint: 'L’acheteur enregistre le fichier et l’importe dans cette application, comme tout tableau.',
    },
  },
  buyer: {
    title: 'Pour l’acheteur',
    certificateHint: 'Un PDF à imprimer et à signer',
    fileHint: 'Tous les ancêtres, prêts à importer',
  },
};

export const transferFailures: typeof english.transferFailures = {
  tooManyAnimalsForXlsx:
    'Un fichier Excel contient au plus {{maxRowCount, number}} animaux. Choisissez CSV ou filtrez d’abord la liste.',
};
