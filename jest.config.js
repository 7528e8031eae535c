/** Prefixes of the packages that publish ES modules, TypeScript or Flow, which Jest must transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@?lucide',
  '@shopify/flash-list',
  '@zip.js/zip.js/lib',
  '@e965/xlsx/.+\\.mjs',
  'arktype',
  'dinero.js',
  'standard-navigation',
];

const sharedProjectOptions = {
  // Each Expo project root under dev/ has its own package.json.
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/.*package.json'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

function createTransform(platform) {
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  const transformer = ['<rootDir>/test/babel-transformer.js', babelOptions];
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

/** Runs components and the device services with React Native's and Expo's mocks for one platform. */
function createPlatformProject(platform) {
  return {
    ...sharedProjectOptions,
    id: `animal-pedigree-tracker-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    transform: createTransform(platform),
    resolver: 'react-native-worklets/jest/resolver',
    // `src` is the package's native entry, which Metro selects through its `react-native` field.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFilesAfterEnv: ['<rootDir>/test/setup-native-modules.js', '<rootDir>/test/setup-console.js'],
  };
}

/** Runs code that needs no React Native, which starts several times faster. */
const nodeProject = {
  ...sharedProjectOptions,
  id: 'animal-pedigree-tracker-node',
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
  transform: createTransform('ios'),
  setupFilesAfterEnv: ['<rootDir>/test/setup-console.js'],
};

module.exports = {
  testTimeout: 300_000,
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
