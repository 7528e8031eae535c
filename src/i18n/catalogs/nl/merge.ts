import type * as english from '../en/merge';

export const merge: typeof english.merge = {
  duplicates: {
    action: 'Dubbele dieren zoeken',
    title: 'Mogelijk dubbel',
    hint: 'Een dubbel vastgelegde voorouder verbergt inteelt.',
    reason: {
      registrationNo: 'Zelfde stamboeknummer',
      name: 'Zelfde naam',
      prefixedName: 'Vergelijkbare naam',
    },
    compare: 'Vergelijken',
    emptyTitle: 'Geen dubbele dieren gevonden',
    emptyMessage: 'Ken je er een, open dan het dier en kies ‘Samenvoegen met dubbel dier’.',
  },
  menuAction: 'Samenvoegen met dubbel dier',
  pickerTitle: 'Kies het dubbele dier',
  title: 'Samenvoegen',
  submit: 'Samenvoegen tot één dier',
  offspringCount_one: '{{count, number}} nakomeling',
  offspringCount_other: '{{count, number}} nakomelingen',
  conflicts: 'Kies wat blijft',
  conflictsHint: 'De andere waarde komt in de notities.',
  agreements: 'Geen verschil',
  carriedOver: 'Nakomelingen, foto’s, labels, notities, fokplannen en nesten van beide blijven bewaard.',
  confirmTitle: 'Deze twee samenvoegen?',
  noteHeading: 'Van een dubbel dier, samengevoegd op {{mergeDate, date}}:',
};

export const mergeFailures: typeof english.mergeFailures = {
  mergeIncompatible:
    '{{firstName}} en {{secondName}} moeten twee dieren van dezelfde diersoort in dezelfde stamboom zijn.',
  mergeAncestor: '{{firstName}} en {{secondName}} kunnen niet hetzelfde dier zijn: de een stamt af van de ander.',
  mergeMates: '{{firstName}} en {{secondName}} kunnen niet hetzelfde dier zijn: ze zijn als fokpaar vastgelegd.',
};
