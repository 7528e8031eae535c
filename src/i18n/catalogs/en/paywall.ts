export const paywall = {
  premium: 'Premium',
  title: 'Room for the whole bloodline',
  allAnimalsUsed: 'You’ve used all {{limit, number}} free animals.',
  limit: {
    animals: 'The free version holds {{limit, number}} animals.',
    trees: 'The free version holds {{limit, number}} tree.',
    activePlans: 'The free version follows {{limit, number}} breeding plan at a time.',
    journalNotes: 'Journal notes are locked in the free version.',
  },
  subtitle: 'Premium removes the limits.',
  benefit: {
    animals: {
      title: 'Unlimited animals',
      description: 'Every litter and every ancestor',
    },
    trees: {
      title: 'Multiple trees',
      description: 'One for each line or species',
    },
    journal: {
      title: 'Full breeding journal',
      description: 'Any number of plans, with notes',
    },
  },
  ownership: 'Your records stay yours, with or without Premium.',
  buy: 'Buy Premium',
  restore: 'Restore purchases',
  active: {
    title: 'Premium is yours',
    message: 'Thank you. All limits are removed.',
    continue: 'Continue',
  },
  result: {
    pending: {
      title: 'Payment pending',
      message: 'Once it has gone through, tap Restore purchases. There is no need to pay again.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'Nothing has changed. You can buy Premium at any time.',
    },
    refused: {
      title: 'Payment declined',
      message: 'Check your payment details, or try another way to pay.',
    },
    refunded: {
      title: 'This purchase was refunded',
      message: 'The free limits apply again. You can still read and edit all your records.',
    },
    notFound: {
      title: 'No purchase found',
      message: 'If you have just paid, try again in a few minutes.',
    },
    unreachable: {
      title: 'Store unreachable, try later',
      message: 'Buying and restoring need a connection. Everything else works offline.',
    },
  },
};
