import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Votre premier pedigree',
  subtitle: 'Sans compte. Tout reste sur ce téléphone.',
  changeLanguage: 'Langue : {{language}}',
  createTree: 'Créer le premier arbre',
};
