import type * as english from '../en/trees';

export const trees: typeof english.trees = {
  add: 'Stamboom toevoegen',
  active: 'Actief',
  treeCount_one: '{{count, number}} stamboom',
  treeCount_other: '{{count, number}} stambomen',
  openHint: 'Toont de dieren in deze stamboom',
  switcherTitle: 'Je stambomen',
  unlimited: 'Onbeperkt stambomen',
  empty: {
    title: 'Nog geen stambomen',
    message: 'Een stamboom bevat de dieren van één lijn of diersoort, met al hun voorouders.',
    action: 'Stamboom maken',
  },
  upgrade: {
    title: 'Meer dan één lijn?',
    message: 'Met Premium krijgt elke lijn of diersoort een eigen stamboom.',
  },
  form: {
    title: 'Nieuwe stamboom',
    name: 'Naam van de stamboom',
    namePlaceholder: 'bijv. Mijn fokkerij',
    species: 'Welke dieren houd je?',
    moreSpecies: 'Meer',
  },
  delete: {
    label: '{{name}} verwijderen',
    title: 'Stamboom verwijderen',
    warningTitle: 'Dit kun je niet ongedaan maken',
    warning_one: 'Ook {{count, number}} dier wordt verwijderd, met alle foto’s, fokplannen en nesten.',
    warning_other: 'Ook de {{count, number}} dieren worden verwijderd, met alle foto’s, fokplannen en nesten.',
    warningWithoutAnimals: 'Deze stamboom bevat geen dieren. Eventuele fokplannen en nesten worden ook verwijderd.',
    instruction: 'Typ ‘{{name}}’ om te bevestigen.',
  },
  edit: {
    label: '{{name}} bewerken',
    title: 'Stamboom bewerken',
    defaults: 'Voor nieuwe dieren',
    defaultsHint: 'Dieren die al in deze stamboom staan, houden hun diersoort.',
  },
};
