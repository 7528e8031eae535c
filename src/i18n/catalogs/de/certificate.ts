import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Ahnentafel',
  plannedLitterHeading: 'Ahnentafel eines geplanten Wurfs',
  statement: 'Ich bestätige, dass diese Ahnentafel nach bestem Wissen richtig ist.',
  plannedLitterStatement: 'Dieser Wurf ist geplant und noch nicht geboren.',
  issuerNote: 'Vom Züchter ausgestellt, nicht von einem Zuchtverband.',
  soldTo: 'Verkauft an',
  preparedFor: 'Erstellt für',
  signature: 'Unterschrift',
  date: 'Datum',
  grandparents: {
    sire: 'Großvater',
    dam: 'Großmutter',
  },
  ancestor: {
    registrationNo: 'Nr.',
    born: 'Geb.',
    died: 'Gest.',
  },
  export: {
    title: 'Ahnentafel',
    preview: 'Vorschau der Ahnentafel von {{name}}',
    knownAncestors: '{{knownCount, number}} von {{totalCount, number}} Ahnen bekannt',
    generations: 'Generationen',
    detailHints: {
      generation3: 'Alle Ahnen erscheinen mit allen Angaben.',
      generation4: 'Generation 4 zeigt Namen und Zuchtbuchnummern.',
      generation5: 'Generation 5 zeigt nur die Namen.',
    },
    paperSize: 'Papierformat',
    paperSizes: {
      a4: 'A4',
      letter: 'US Letter',
    },
    share: 'PDF teilen',
    sharing: 'PDF wird erstellt …',
    overflowTitle: 'Zu viel Text für eine Seite',
    overflowMessage: 'Wähle weniger Generationen oder kürze die längsten Rassen, Farben und eigenen Felder.',
    fallbackFileName: 'Ahnentafel',
    printsCoi: 'Inzucht (IK) drucken',
    coiHint: '{{coi}}, aus allen erfassten Generationen',
    incompleteTitle_one: 'Bei {{count, number}} Tier fehlen Angaben',
    incompleteTitle_other: 'Bei {{count, number}} Tieren fehlen Angaben',
    incompleteMessage:
      'Ein Zuchtbuchamt kann eine lückenhafte Ahnentafel ablehnen. Tippe auf ein Tier, um sie zu ergänzen.',
    missingFields: 'Fehlt: {{labels}}',
    showAllIncomplete: 'Alle {{total, number}} anzeigen',
    coiUnknown: 'Zu wenig bekannt, um den IK zu drucken',
  },
  profile: {
    title: 'Züchter-Profil',
    emptyHint: 'Namen und Kontaktdaten ergänzen',
    hint: 'Steht oben auf jeder Ahnentafel. Lass weg, was du nicht weitergeben möchtest.',
    kennelName: 'Name der Zucht',
    breederName: 'Dein Name',
    breederAddress: 'Adresse',
    breederContact: 'Telefon, E-Mail oder Website',
    addLogo: 'Logo hinzufügen',
    changeLogo: 'Logo ändern',
    removeLogo: 'Logo entfernen',
    logoHint: 'Am besten ein quadratisches Bild',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'Die Ahnentafel von {{name}} hat zu viel Text für eine Seite. Exportiere sie einzeln mit weniger Generationen.',
};
