export const settings = {
  tier: {
    premium: {
      title: 'Premium is active',
      message: 'Unlimited animals, trees and breeding plans',
    },
    free: {
      title: 'Free version',
      message: '{{animalCount, number}} of {{limit, number}} animals. Get more with Premium.',
    },
  },
  formatsTitle: 'Language and formats',
  language: 'Language',
  dateFormat: {
    title: 'Date format',
    device: 'Same as this phone',
    dayMonthYear: 'Day, month, year',
    monthDayYear: 'Month, day, year',
    yearMonthDay: 'Year, month, day',
  },
  weightUnit: 'Weight unit',
  pedigreesTitle: 'Pedigrees and certificates',
  defaultGenerations: 'Default generations',
  breederProfileHint: 'Your name and address on certificates',
  about: {
    title: 'About',
    version: 'Version',
    privacy: 'No account, no ads and no tracking.',
  },
  treeTitle: 'Tree “{{name}}”',
};
