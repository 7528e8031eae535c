import { createDeviceCryptography } from './device-cryptography';

// These expo-crypto functions are documented as equivalents of the Web Crypto API.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, data) => webcrypto.subtle.digest(algorithm, data),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});

test('computeSha256 returns zero-padded lowercase hexadecimal', async () => {
  expect(await createDeviceCryptography().computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('generateRandomBytes returns byteCount bytes', () => {
  expect(createDeviceCryptography().generateRandomBytes(2048)).toHaveLength(2048);
});
