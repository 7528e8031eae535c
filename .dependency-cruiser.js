const PRESENTATION_DEPENDENCIES = ['operations/', 'ui/', 'i18n/', 'services/', 'domain/'];

/** The paths under src/ that each directory of src/ may import, besides itself. */
const ALLOWED_IMPORTS_BY_LAYER = {
  app: ['screens/', 'components/', 'hooks/', ...PRESENTATION_DEPENDENCIES],
  screens: ['components/', 'hooks/', ...PRESENTATION_DEPENDENCIES],
  components: ['hooks/', ...PRESENTATION_DEPENDENCIES],
  hooks: PRESENTATION_DEPENDENCIES,
  operations: ['database/', 'formats/', 'i18n/', 'services/', 'domain/'],
  formats: ['i18n/', 'services/', 'domain/', 'ui/tokens.ts'],
  database: ['services/', 'domain/'],
  device: ['services/', 'domain/'],
  purchases: ['services/', 'domain/'],
  services: ['domain/'],
  i18n: ['domain/'],
  ui: [],
  domain: [],
};

const layerRules = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedPaths]) => ({
  name: `${layer}-layer`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[`${layer}/`, ...allowedPaths].join('|')})` },
}));

const forbiddenDependencies = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-project-imports', from: {}, to: { couldNotResolve: true, path: '^\\.' } },
  {
    name: 'no-imports-between-screen-subjects',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'no-frameworks-in-domain',
    from: { path: '^src/domain/' },
    to: { path: '(^|node_modules/)(@?react|@?expo|drizzle)' },
  },
  {
    name: 'no-development-code-in-production',
    from: { path: '^(src/|modules/|index\\.ts$)' },
    to: { path: '^(dev|test|scripts|server)/' },
  },
  {
    name: 'only-entry-points-import-implementations',
    from: { path: '^(src|dev)/', pathNot: '^(src/(device|purchases)/|dev/(preview/)?index\\.ts$)' },
    to: { path: '^src/(device|purchases)/' },
  },
  {
    name: 'server-shares-only-the-api',
    from: { path: '^server/' },
    to: { path: '^(src|dev|test|scripts)/', pathNot: '^src/purchases/purchase-api\\.ts$' },
  },
  {
    name: 'no-unlisted-layers',
    from: {},
    to: { path: '^src/[^/]+/', pathNot: `^src/(${Object.keys(ALLOWED_IMPORTS_BY_LAYER).join('|')})/` },
  },
];

module.exports = {
  forbidden: forbiddenDependencies.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^dev/preview/dist/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
  },
};
