import { setUpBackend } from './test-backend';
import { createTestDatabase } from './test-database';

const CREDENTIALS = { purchaseKey: '3b241101-e2bb-4255-8caf-4136c566a962', recoveryCode: '7KQ2M9XD4HTBW31C' };

const backend = setUpBackend();

test('GET /health reports ok', async () => {
  expect(await (await fetch(`${backend.url}/health`)).json()).toEqual({ status: 'ok' });
});

test.each([
  ['pt-BR,en;q=0.5', 'De volta aos seus animais'],
  ['ja', 'Back to your animals'],
])('GET /return follows the Accept-Language header "%s"', async (acceptLanguage, expectedTitle) => {
  const response = await fetch(`${backend.url}/return`, { headers: { 'Accept-Language': acceptLanguage } });

  expect(await response.text()).toContain(`<h1>${expectedTitle}</h1>`);
});

test.each(['/checkout', '/entitlement', '/restore'])('POST %s names an invalid field', async (path) => {
  const response = await backend.postJson(path, { ...CREDENTIALS, purchaseKey: 'short' });

  expect(await response.json()).toMatchObject({ statusCode: 400, message: 'Missing or invalid: body.purchaseKey.' });
});

test('a body above 1 KiB is rejected', async () => {
  expect((await backend.postJson('/checkout', { ...CREDENTIALS, padding: 'x'.repeat(1024) })).status).toBe(413);
});

test('an error from Stripe is not passed on to the client', async () => {
  backend.stripe.errorStatusCode = 401;

  const response = await backend.postJson('/checkout', CREDENTIALS);

  expect([response.status, await response.json()]).toEqual([500, { message: 'Internal server error.' }]);
});

test('the server recovers from losing its database connections inside a transaction', async () => {
  backend.stripe.beforeResponse = jest.fn().mockImplementationOnce(() =>
    backend.executeSql(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`),
  );

  const failedResponse = await backend.postJson('/checkout', CREDENTIALS);
  const nextResponse = await backend.postJson('/checkout', CREDENTIALS);

  expect([failedResponse.status, nextResponse.status]).toEqual([500, 200]);
});

test('two instances can migrate an empty database at the same time', async () => {
  const { url, dropDatabase } = await createTestDatabase();

  const results = await Promise.allSettled([1, 2].map(() => backend.startInstance({ DATABASE_URL: url })));
  await dropDatabase();

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

describe('the rate limit', () => {
  /** Returns the status code of the last response. */
  async function sendRequests(requestCount, path, { clientAddress = '192.0.2.1', serverUrl } = {}) {
    const options = { serverUrl, headers: { 'X-Forwarded-For': clientAddress } };
    for (let index = 1; index < requestCount; index++) await backend.postJson(path, CREDENTIALS, options);
    return (await backend.postJson(path, CREDENTIALS, options)).status;
  }

  test.each([
    ['/checkout', 20],
    ['/restore', 10],
  ])('of %s is %i requests', async (path, maxRequestCount) => {
    expect([await sendRequests(maxRequestCount, path), await sendRequests(1, path)]).toEqual([200, 429]);
  });

  test('is shared by all instances', async () => {
    await sendRequests(10, '/restore');

    expect(await sendRequests(1, '/restore', { serverUrl: await backend.startInstance() })).toBe(429);
  });

  test('is separate for each route', async () => {
    await sendRequests(10, '/entitlement');

    expect(await sendRequests(1, '/restore')).toBe(200);
  });

  test('is separate for each client of a trusted proxy', async () => {
    await sendRequests(10, '/restore');

    expect(await sendRequests(1, '/restore', { clientAddress: '192.0.2.2' })).toBe(200);
  });

  test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const serverUrl = await backend.startInstance({ TRUSTED_PROXIES: '198.51.100.1' });
    await sendRequests(10, '/restore', { serverUrl });

    expect(await sendRequests(1, '/restore', { serverUrl, clientAddress: '192.0.2.2' })).toBe(429);
  });

  test('resets when its window ends', async () => {
    await sendRequests(11, '/restore');

    await backend.executeSql("UPDATE rate_limits SET expires_at = expires_at - interval '10 minutes'");

    expect(await sendRequests(1, '/restore')).toBe(200);
  });
});

describe('no key, code or personal data', () => {
  const PRIVATE_DATA_PATTERN = /3b241101|7KQ2M9XD|192\.0\.2\.1|keeper@example\.com|sk_test|whsec/;

  async function sendPrivateData() {
    const options = { headers: { 'X-Forwarded-For': '192.0.2.1' } };
    await backend.postJson('/checkout', CREDENTIALS, options);
    await backend.postJson('/restore', { ...CREDENTIALS, recoveryCode: '7KQ2M9XD' }, options);
    backend.stripe.payByCard();
    await backend.deliverEvent(backend.stripe.events[0], { secret: 'whsec_other' });
    await backend.deliverEvents();
  }

  test('is stored', async () => {
    await sendPrivateData();

    const rows = await backend.executeSql('SELECT * FROM purchases, purchase_keys, rate_limits');

    expect(rows[0]).toMatchObject({ status: 'paid' });
    expect(JSON.stringify(rows)).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  test('is logged', async () => {
    await sendPrivateData();

    expect(backend.logLines.join('')).toContain('/restore');
    expect(backend.logLines.join('')).not.toMatch(PRIVATE_DATA_PATTERN);
  });
});
