// Icons and config plugins are omitted: they apply to native builds, which use the repository root.
const { name, slug, version, scheme, platforms, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = { name, slug, version, scheme, platforms, orientation, userInterfaceStyle };
