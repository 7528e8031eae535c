/** Where `npm run server` listens by default. */
const DEBUG_SERVER_URL = 'http://localhost:3000';

function getPurchaseServerUrl({ NODE_ENV, PURCHASE_SERVER_URL = '' }) {
  // Expo sets NODE_ENV to "production" when it bundles a release.
  if (NODE_ENV === 'production' && !PURCHASE_SERVER_URL.startsWith('https://')) {
    throw new Error(
      `A release build needs PURCHASE_SERVER_URL, the https:// origin of the purchase server, but it is "${PURCHASE_SERVER_URL}". See docs/purchase-server.md.`,
    );
  }
  return new URL(PURCHASE_SERVER_URL || DEBUG_SERVER_URL).origin;
}

/** Extends app.json with the settings that differ between builds. */
module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, purchaseServerUrl: getPurchaseServerUrl(process.env) },
});
