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
      message: 'Premium starts by itself once your bank confirms the payment. There is no need to pay again.',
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
      message: 'Bought Premium on another phone, or before reinstalling? Your recovery code brings it back.',
    },
    unreachable: {
      title: 'Store unreachable, try later',
      message: 'Buying and restoring need a connection. Everything else works offline.',
    },
  },
  terms: 'Pay once, in your browser. No subscription.',
  recoveryCode: {
    label: 'Recovery code',
    explanation:
      'Keep it somewhere safe. You need it to restore Premium on a new phone, and it is not in your backups.',
    copy: 'Copy code',
    copied: 'Copied',
    enter: 'Enter recovery code',
    title: 'Welcome back',
    instructions: 'Enter the code you were given when you bought Premium. It is also in Settings on your other phone.',
    restore: 'Restore Premium',
  },
  aboveAnimalLimit: 'You keep all {{animalCount, number}} animals. Adding more needs Premium.',
};

export const paywallFailures = {
  recoveryCodeInvalid: 'Check the code. It has 16 letters and digits.',
  recoveryCodeUnknown: 'No purchase has this code. Check it for typing mistakes.',
  purchaseRefunded: 'This purchase was refunded.',
  purchasePending: 'The payment is still pending. Try again once it has gone through.',
  storeUnreachable: 'Store unreachable, try later',
};
