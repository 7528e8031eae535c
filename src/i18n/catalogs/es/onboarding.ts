import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {
  title: 'Tu primer pedigrí',
  subtitle: 'Sin cuenta. Todo se queda en este teléfono.',
  changeLanguage: 'Idioma: {{language}}',
  createTree: 'Crear el primer árbol',
};
