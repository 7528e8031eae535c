import createAppConfig from '../app.config';

function getEmbeddedUrl(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ config: {} }).extra.purchaseServerUrl;
}

afterEach(() => jest.restoreAllMocks());

test('a release build embeds the origin of PURCHASE_SERVER_URL', () => {
  const environment = { NODE_ENV: 'production', PURCHASE_SERVER_URL: 'https://purchases.example/' };

  expect(getEmbeddedUrl(environment)).toBe('https://purchases.example');
});

test.each([undefined, '', 'http://purchases.example'])('a release build fails if PURCHASE_SERVER_URL is %p', (url) => {
  expect(() => getEmbeddedUrl({ NODE_ENV: 'production', PURCHASE_SERVER_URL: url })).toThrow(
    'A release build needs PURCHASE_SERVER_URL',
  );
});

test('a debug build defaults to the local server', () => {
  expect(getEmbeddedUrl({ NODE_ENV: 'development' })).toBe('http://localhost:3000');
});
