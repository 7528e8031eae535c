import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {
  heading: 'Afstammingsbewijs',
  plannedLitterHeading: 'Afstamming van een gepland nest',
  statement: 'Ik verklaar dat deze afstamming naar mijn beste weten juist is.',
  plannedLitterStatement: 'Dit nest is gepland en nog niet geboren.',
  issuerNote: 'Afgegeven door de fokker, niet door een stamboek.',
  soldTo: 'Verkocht aan',
  preparedFor: 'Opgesteld voor',
  signature: 'Handtekening',
  date: 'Datum',
  grandparents: {
    sire: 'Grootvader',
    dam: 'Grootmoeder',
  },
  ancestor: {
    registrationNo: 'Nr.',
    born: 'Geb.',
    died: 'Overl.',
  },
  export: {
    title: 'Afstammingsbewijs',
    preview: 'Voorbeeld van het afstammingsbewijs van {{name}}',
    knownAncestors: '{{knownCount, number}} van {{totalCount, number}} voorouders bekend',
    generations: 'Generaties',
    detailHints: {
      generation3: 'Elke voorouder staat erop met alle gegevens.',
      generation4: 'Generatie 4 toont namen en stamboeknummers.',
      generation5: 'Generatie 5 toont alleen namen.',
    },
    paperSize: 'Papierformaat',
    paperSizes: {
      a4: 'A4',
      letter: 'US Letter',
    },
    share: 'Pdf delen',
    sharing: 'Pdf maken…',
    overflowTitle: 'Te veel tekst voor één pagina',
    overflowMessage: 'Kies minder generaties of kort de langste rassen, kleuren en eigen velden in.',
    fallbackFileName: 'Afstamming',
    printsCoi: 'Inteelt (COI) afdrukken',
    coiHint: '{{coi}}, over alle vastgelegde generaties',
    incompleteTitle_one: 'Bij {{count, number}} dier ontbreken gegevens',
    incompleteTitle_other: 'Bij {{count, number}} dieren ontbreken gegevens',
    incompleteMessage: 'Een stamboek kan een onvolledige afstamming weigeren. Tik op een dier om die aan te vullen.',
    missingFields: 'Ontbreekt: {{labels}}',
    showAllIncomplete: 'Alle {{total, number}} tonen',
    coiUnknown: 'Hier is daarvoor te weinig bekend',
  },
  profile: {
    title: 'Fokkersprofiel',
    emptyHint: 'Voeg je naam en contactgegevens toe',
    hint: 'Staat boven aan elk afstammingsbewijs. Laat weg wat je liever niet deelt.',
    kennelName: 'Kennel- of stalnaam',
    breederName: 'Je naam',
    breederAddress: 'Adres',
    breederContact: 'Telefoon, e-mail of website',
    addLogo: 'Logo toevoegen',
    changeLogo: 'Logo wijzigen',
    removeLogo: 'Logo verwijderen',
    logoHint: 'Een vierkante afbeelding past het best',
  },
};

export const certificateFailures: typeof english.certificateFailures = {
  certificateOverflow:
    'Het afstammingsbewijs van {{name}} heeft te veel tekst voor één pagina. Exporteer het apart, met minder generaties.',
};
