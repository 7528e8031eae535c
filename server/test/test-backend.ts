import Stripe from 'stripe';

import { createPurchaseService } from '../../src/purchases/create-purchase-service';
import { createInMemoryDeviceStateStore } from '../../test/services/in-memory-device-state-store';
import { createNodeCryptography } from '../../test/services/node-cryptography';
import { createServer } from '../src/create-server';
import { createStripeProvider } from '../src/payments/stripe-provider';
import { parseSettings } from '../src/settings';
import { FakeStripe } from './fake-stripe';
import { createTestDatabase, queryDatabase } from './test-database';

export const TEST_ENVIRONMENT = {
  PURCHASE_SERVER_URL: 'https://purchases.example',
  RATE_LIMIT_SECRET: 'r'.repeat(32),
  STRIPE_PRICE_ID: 'price_premium',
  STRIPE_SECRET_KEY: 'sk_test_fake',
  STRIPE_WEBHOOK_SECRET: 'whsec_fake',
};

/** The real server, with PostgreSQL and the Stripe SDK, in front of `FakeStripe`. Both listen on loopback. */
class TestBackend {
  async startServers(databaseUrl) {
    this.databaseUrl = databaseUrl;
    this.logLines = [];
    this.instances = [];
    this.stripe = new FakeStripe();
    await this.stripe.server.listen({ host: '127.0.0.1', port: 0 });
    this.url = await this.startInstance();
  }

  async stopServers() {
    await this.stripe.server.close();
    await Promise.all(this.instances.map((instance) => instance.close()));
  }

  /** Starts another server on the same database and returns its URL. */
  async startInstance(environment = {}) {
    const settings = parseSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: this.databaseUrl, ...environment });
    const [{ address, port }] = this.stripe.server.addresses();
    const instance = await createServer({
      settings,
      paymentProvider: createStripeProvider(settings, { host: address, port, protocol: 'http' }),
      logStream: { write: (line) => this.logLines.push(line) },
    });
    this.instances.push(instance);
    return instance.listen({ host: '127.0.0.1', port: 0 });
  }

  /** Returns the production client of a new phone. `onCheckout` is what the keeper does in the browser. */
  createPhone({
    onCheckout = (checkoutUrl) => this.stripe.payByCard(checkoutUrl),
    deviceStateStore = createInMemoryDeviceStateStore(),
    serverUrl = this.url,
  } = {}) {
    const checkoutBrowser = { showCheckout: async (checkoutUrl) => onCheckout(checkoutUrl) };
    return createPurchaseService({
      serverUrl,
      checkoutBrowser,
      deviceStateStore,
      cryptography: createNodeCryptography(),
    });
  }

  async createPremiumPhone(options) {
    const phone = this.createPhone(options);
    expect(await phone.buy()).toMatchObject({ status: 'purchased' });
    return phone;
  }

  postJson(path, body, { headers = {}, serverUrl = this.url } = {}) {
    return fetch(serverUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  }

  deliverEvent(event, signatureOptions = {}) {
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload: JSON.stringify(event),
      secret: TEST_ENVIRONMENT.STRIPE_WEBHOOK_SECRET,
      ...signatureOptions,
    });
    return this.postJson('/webhook', event, { headers: { 'Stripe-Signature': signature } });
  }

  /** By default delivers each event that has not been delivered yet, in order. */
  async deliverEvents(events = this.stripe.events.splice(0)) {
    for (const event of events) expect((await this.deliverEvent(event)).status).toBe(200);
  }

  executeSql(statement) {
    return queryDatabase(this.databaseUrl, statement);
  }
}

/** Registers the hooks that give each test of the calling file new servers and empty tables. */
export function setUpBackend() {
  const backend = new TestBackend();
  let databaseCreation;
  let database;
  beforeEach(async () => {
    // Jest runs the other hooks even if `beforeAll` fails, and their errors would hide this one.
    database = await (databaseCreation ??= createTestDatabase());
    await backend.startServers(database.url);
    await backend.executeSql('DELETE FROM purchase_keys; DELETE FROM purchases; DELETE FROM rate_limits');
  });
  afterEach(() => database && backend.stopServers());
  afterAll(() => database?.dropDatabase());
  return backend;
}

export function cancelCheckout() {}
