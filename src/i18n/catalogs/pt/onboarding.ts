import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Seu primeiro pedigree',
  subtitle: 'Sem conta. Tudo fica neste celular.',
  changeLanguage: 'Idioma: {{language}}',
  createTree: 'Criar a primeira árvore',
};
