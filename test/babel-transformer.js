// babel-jest with a cache key that holds no absolute path and no Jest option. Transforming React Native takes over
// a minute, and this key keeps the result valid across checkouts and across edits of jest.config.js.
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const CACHE_KEY_FILES = [
  '../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'react-native-worklets/package.json',
].map((moduleName) => require.resolve(moduleName));

function createTransformer(babelOptions) {
  return {
    ...babelJest.createTransformer(babelOptions),
    getCacheKey: createCacheKeyFunction(CACHE_KEY_FILES, [JSON.stringify(babelOptions)]),
  };
}

module.exports = { createTransformer };
