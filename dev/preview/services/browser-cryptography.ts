import type { Cryptography } from '../../../src/services/cryptography';

export function createBrowserCryptography(): Cryptography {
  return {
    generateUuid: () => crypto.randomUUID(),
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    computeSha256: async (bytes) => {
      const digest = await crypto.subtle.digest('SHA-256', bytes.slice());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
