// Node and Chromium have the APIs that Hermes lacks, so no test fails when the app uses one.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, does not implement this.';

const HERMES_GLOBAL_RESTRICTIONS = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'Iterator',
  'localStorage',
  'WebAssembly',
  'Worker',
].map((name) => ({ name, message: HERMES_MESSAGE }));

const HERMES_PROPERTY_RESTRICTIONS = [
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  // The app polyfills PluralRules.
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_SYNTAX_RESTRICTIONS = [
  {
    selector:
      'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
      '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
];

const BUNDLE_SIZE_IMPORT_RESTRICTIONS = {
  patterns: [
    {
      regex: '^(lucide-react-native(/icons)?|@lucide/lab|date-fns(/locale)?|@expo-google-fonts/[^/]+)$',
      allowTypeImports: true,
      message: 'Import by subpath: Metro bundles everything that a root import exports.',
    },
  ],
};

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(\d/i`;

const COLOR_LITERAL_RESTRICTIONS = [
  {
    selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
    message: 'Colours belong in src/ui/tokens.ts.',
  },
];

const ENVIRONMENT_BRANCH_RESTRICTIONS = [
  {
    selector: [
      'Identifier[name="__DEV__"]',
      'MemberExpression[object.name="process"][property.name="env"]',
      'BinaryExpression[left.property.name="OS"][right.value="web"]',
    ].join(', '),
    message: 'src/ does not branch on its environment. Pass the difference from the entry point in Services.',
  },
];

module.exports = {
  BUNDLE_SIZE_IMPORT_RESTRICTIONS,
  COLOR_LITERAL_RESTRICTIONS,
  ENVIRONMENT_BRANCH_RESTRICTIONS,
  HERMES_GLOBAL_RESTRICTIONS,
  HERMES_PROPERTY_RESTRICTIONS,
  HERMES_SYNTAX_RESTRICTIONS,
};
