import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../services/cryptography';

async function computeSha256(bytes: Uint8Array): Promise<string> {
  // The assertion excludes SharedArrayBuffer, which Hermes does not have.
  const digestBuffer = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(digestBuffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createDeviceCryptography(): Cryptography {
  return {
    generateUuid: randomUUID,
    // `getRandomBytes` is limited to 1,024 bytes and can fall back to Math.random in development builds.
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    computeSha256,
  };
}
