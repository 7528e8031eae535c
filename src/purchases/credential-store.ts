import { type } from 'arktype';
import { Mutex } from 'async-mutex';

import { encodeRecoveryCode, RECOVERY_CODE_LENGTH } from '../domain/purchases/recovery-code';
import type { Cryptography } from '../services/cryptography';
import type { DeviceStateStore } from '../services/device-state-store';
import { credentialsSchema, type PurchaseCredentials } from './purchase-api';

const CREDENTIALS_KEY = 'purchaseCredentials';

const storedCredentialsSchema = type('string.json.parse').to(credentialsSchema);

interface CredentialStore {
  readonly readCredentials: () => Promise<PurchaseCredentials | null>;
  readonly saveCredentials: (credentials: PurchaseCredentials) => Promise<void>;
  /** Concurrent calls return the same credentials, so that no payment is made with a key that is then overwritten. */
  readonly readOrCreateCredentials: () => Promise<PurchaseCredentials>;
}

export function createCredentialStore(stateStore: DeviceStateStore, cryptography: Cryptography): CredentialStore {
  const creationMutex = new Mutex();

  async function readCredentials(): Promise<PurchaseCredentials | null> {
    const json = await stateStore.getItem(CREDENTIALS_KEY);
    return json === null ? null : storedCredentialsSchema.assert(json);
  }

  function saveCredentials(credentials: PurchaseCredentials): Promise<void> {
    return stateStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  async function createCredentials(): Promise<PurchaseCredentials> {
    const credentials = {
      purchaseKey: cryptography.generateUuid(),
      recoveryCode: encodeRecoveryCode(cryptography.generateRandomBytes(RECOVERY_CODE_LENGTH)),
    };
    await saveCredentials(credentials);
    return credentials;
  }

  function readOrCreateCredentials(): Promise<PurchaseCredentials> {
    return creationMutex.runExclusive(async () => (await readCredentials()) ?? createCredentials());
  }

  return { readCredentials, saveCredentials, readOrCreateCredentials };
}
