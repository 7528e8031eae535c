import { createInMemoryDeviceStateStore } from '../../test/services/in-memory-device-state-store';
import { createNodeCryptography } from '../../test/services/node-cryptography';
import { createPurchaseService } from './create-purchase-service';

// server/test/ runs this client against the real server. These tests cover responses that the server never sends.
function createService(fetchImplementation) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  return createPurchaseService({
    serverUrl: 'https://purchases.example',
    checkoutBrowser: { showCheckout: jest.fn() },
    cryptography: createNodeCryptography(),
    deviceStateStore: createInMemoryDeviceStateStore(),
  });
}

function rejectRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('currentEntitlement makes no request on a phone that has never started a purchase', async () => {
  await createService(rejectRequest).currentEntitlement();

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['a network error', rejectRequest],
  ['a 5xx status', async () => Response.json({ status: 'refunded', wasRefunded: true }, { status: 503 })],
  ['the HTML of a captive portal', async () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['JSON of another shape', async () => Response.json({ status: 'purchased' })],
])('%s is reported as unreachable', async (_description, fetchImplementation) => {
  const service = createService(fetchImplementation);

  const results = [await service.buy(), await service.restore(), await service.currentEntitlement()];

  expect(results.map(({ status }) => status)).toEqual(['unreachable', 'unreachable', 'unreachable']);
});

test.each([
  ['headers', () => new Promise(() => undefined)],
  ['body', async () => new Response(new ReadableStream())],
])('a request times out after waiting 30 s for the response %s', async (_part, fetchImplementation) => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  createService(fetchImplementation).buy().then(onResult);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'unreachable' });
});
