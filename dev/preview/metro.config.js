const { createMetroConfig } = require('../create-metro-config');

const config = createMetroConfig(__dirname);
// sql.js loads SQLite from a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
