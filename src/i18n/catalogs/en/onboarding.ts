export const onboarding = {
  title: 'Your first pedigree',
  subtitle: 'No account. Everything stays on this phone.',
  changeLanguage: 'Language: {{language}}',
  createTree: 'Create first tree',
};
