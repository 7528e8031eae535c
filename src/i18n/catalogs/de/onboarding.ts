import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Deine erste Ahnentafel',
  subtitle: 'Kein Konto. Alles bleibt auf diesem Handy.',
  changeLanguage: 'Sprache: {{language}}',
  createTree: 'Ersten Stammbaum anlegen',
};
