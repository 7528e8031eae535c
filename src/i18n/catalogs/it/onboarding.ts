import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Il tuo primo pedigree',
  subtitle: 'Nessun account. Tutto resta su questo telefono.',
  changeLanguage: 'Lingua: {{language}}',
  createTree: 'Crea il primo albero',
};
