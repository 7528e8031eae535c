import { type } from 'arktype';

const settingsSchema = type({
  DATABASE_URL: 'string > 0',
  PURCHASE_SERVER_URL: 'string.url',
  RATE_LIMIT_SECRET: 'string >= 32',
  STRIPE_PRICE_ID: 'string > 0',
  STRIPE_SECRET_KEY: 'string > 0',
  STRIPE_WEBHOOK_SECRET: 'string > 0',
  HOST: "string > 0 = '127.0.0.1'",
  PORT: "string.integer.parse = '3000'",
  TRUSTED_PROXIES: "string > 0 = 'loopback'",
});

export type Settings = typeof settingsSchema.infer;

/** Throws an error that names each missing or invalid setting. It omits their values, which can be secret. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const settings = settingsSchema({ ...environment });
  if (settings instanceof type.errors) {
    const settingNames = settings.issues.map(({ path }) => path.join('.')).join(', ');
    throw new Error(`Missing or invalid environment variables: ${settingNames}. See docs/purchase-server.md.`);
  }
  return settings;
}
