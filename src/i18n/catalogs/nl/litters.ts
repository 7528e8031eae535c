import type * as english from '../en/litters';

export const litters: typeof english.litters = {
  title: 'Nesten',
  detailTitle: 'Nest',
  emptyTitle: 'Nog geen nesten',
  emptyMessage: 'Leg een geboorte vast, met of zonder plan, en voeg alle nakomelingen in één keer toe.',
  bornCount_one: '{{count, number}} geboren',
  bornCount_other: '{{count, number}} geboren',
  aliveCount_one: '{{count, number}} levend',
  aliveCount_other: '{{count, number}} levend',
  unrecordedCount_one: '{{count, number}} nog niet vastgelegd',
  unrecordedCount_other: '{{count, number}} nog niet vastgelegd',
  recorded: 'Vastgelegd',
  exporting: 'Afstammingsbewijzen worden gemaakt',
  field: {
    birthDate: 'Geboortedatum',
    bornCount: 'Geboren',
    aliveCount: 'Levend',
  },
  action: {
    record: 'Nest vastleggen',
    edit: 'Nest bewerken',
    addOffspring: 'Jongen toevoegen',
    openPlan: 'Fokplan openen',
    export: 'Afstammingsbewijzen exporteren',
  },
  form: {
    increase: '{{label}}: één meer',
    decrease: '{{label}}: één minder',
    createsOffspring: 'Als dieren toevoegen',
    offspringCount: 'Aantal',
    offspringLabel: 'Jong {{position, number}}: {{label}}',
    offspringHint:
      'Houd de voorgestelde namen of typ zelf een naam. Ouders, diersoort, ras en geboortedatum worden ingevuld.',
    existingCount_one: '{{count, number}} dier met deze moeder en geboortedatum bestaat al en komt bij het nest.',
    existingCount_other: '{{count, number}} dieren met deze moeder en geboortedatum bestaan al en komen bij het nest.',
    lockedCount_one: 'Voeg er nog {{count, number}} toe met Premium',
    lockedCount_other: 'Voeg er nog {{count, number}} toe met Premium',
    lockedHint:
      'De gratis versie heeft plaats voor {{limit, number}} dieren. Je kunt nu opslaan en de rest later toevoegen.',
  },
  correction: {
    title_one: 'Ook {{count, number}} dier bijwerken?',
    title_other: 'Ook {{count, number}} dieren bijwerken?',
    message: 'De dieren van dit nest kunnen de gecorrigeerde geboortedatum of vader overnemen.',
    damMessage: 'De moeder is gewijzigd. Dieren die hun vorige moeder houden, verlaten dit nest.',
    litterOnly: 'Alleen het nest',
    litterAndAnimals: 'Dieren bijwerken',
  },
  deletion: {
    action: 'Nest verwijderen',
    title: 'Dit nest verwijderen?',
    message: 'De aantallen en notities worden verwijderd. De dieren blijven in de stamboom.',
  },
  history: {
    birthLitter: 'Geboren in',
    parentLitters: 'Nesten als ouder',
    plans: 'Fokplannen',
    meanBorn: 'Gem. geboren',
    emptyTitle: 'Nog geen nesten of plannen',
    emptyMessage: 'Hier staan het nest waarin dit dier is geboren en zijn eigen nesten en plannen.',
  },
  planChoice: {
    title: 'Is dit het nest van {{pair}}?',
    message: 'Het fokplan van dit paar wacht nog op zijn nest.',
    accept: 'Aan dit fokplan toevoegen',
    decline: 'Apart opslaan',
  },
  newborn: 'Pasgeboren',
};

export const littersFailures: typeof english.littersFailures = {
  planHasLitter: 'Dit plan heeft al een nest.',
  birthBeforeMating: 'Kan niet vóór de dekking zijn ({{matingDate, date}}).',
  aliveExceedsBorn: 'Kan niet meer zijn dan het aantal geboren ({{bornCount, number}}).',
  animalsExceedBorn:
    'Het aantal geboren kan niet lager zijn dan het aantal dieren in het nest ({{animalCount, number}}).',
};
