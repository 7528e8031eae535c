import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Je eerste stamboom',
  subtitle: 'Geen account. Alles blijft op deze telefoon.',
  changeLanguage: 'Taal: {{language}}',
  createTree: 'Eerste stamboom maken',
};
