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
    registrationNo: 'Nr. {{registrationNo}}',
    born: 'Geb. {{birthDate, date}}',
    died: 'Overl. {{deathDate, date}}',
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
    overflowMessage: 'Kies minder generaties of kort de langste rassen en kleuren in.',
    fallbackFileName: 'Afstamming',
  },
  profile: {
    title: 'Profiel van fokker',
    emptyHint: 'Voeg je naam en contactgegevens toe',
    hint: 'Staat boven aan elk afstammingsbewijs. Laat weg wat je liever niet deelt.',
    kennelName: 'Kennel- of stalnaam',
    breederName: 'Je naam',
    breederAddress: 'Adres',
    breederContact: 'Telefoon, e-mail of website',
  },
};
