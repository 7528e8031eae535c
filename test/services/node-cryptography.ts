import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '../../src/services/cryptography';

export function createNodeCryptography(): Cryptography {
  return {
    generateUuid: () => randomUUID(),
    generateRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
