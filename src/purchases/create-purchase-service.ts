import type { CheckoutBrowser } from '../services/checkout-browser';
import type { Cryptography } from '../services/cryptography';
import type { DeviceStateStore } from '../services/device-state-store';
import type { PurchaseResult, PurchaseService } from '../services/purchase-service';
import { createCredentialStore } from './credential-store';
import { postJson } from './post-json';
import { checkoutResponseSchema, type EntitlementResponse, entitlementResponseSchema } from './purchase-api';

interface PurchaseServiceOptions {
  /** The origin of the purchase server, without a trailing slash. */
  readonly serverUrl: string;
  readonly checkoutBrowser: CheckoutBrowser;
  readonly cryptography: Cryptography;
  readonly deviceStateStore: DeviceStateStore;
}

function toPurchaseResult(response: EntitlementResponse | null): PurchaseResult {
  if (response === null) return { status: 'unreachable' };
  return response.status === 'purchased' ? response : { status: response.status };
}

/** Returns the production `PurchaseService`, a client of server/. */
export function createPurchaseService({
  serverUrl,
  checkoutBrowser,
  cryptography,
  deviceStateStore,
}: PurchaseServiceOptions): PurchaseService {
  const credentialStore = createCredentialStore(deviceStateStore, cryptography);

  async function fetchEntitlement(): Promise<EntitlementResponse | null> {
    const credentials = await credentialStore.readCredentials();
    if (!credentials) return { status: 'notFound', wasRefunded: false };
    return postJson(`${serverUrl}/entitlement`, { purchaseKey: credentials.purchaseKey }, entitlementResponseSchema);
  }

  async function runCheckout(): Promise<PurchaseResult> {
    const credentials = await credentialStore.readOrCreateCredentials();
    const response = await postJson(`${serverUrl}/checkout`, credentials, checkoutResponseSchema);
    if (response?.status !== 'checkoutOpen') return toPurchaseResult(response);
    await checkoutBrowser.showCheckout(response.checkoutUrl);
    return toPurchaseResult(await fetchEntitlement());
  }

  async function restoreByKey(): Promise<PurchaseResult> {
    const response = await fetchEntitlement();
    // An abandoned checkout is not a purchase.
    return response?.status === 'cancelled' ? { status: 'notFound' } : toPurchaseResult(response);
  }

  async function restoreByCode(recoveryCode: string): Promise<PurchaseResult> {
    // With a new key, the stored credentials stay valid if the response is lost.
    const credentials = { purchaseKey: cryptography.generateUuid(), recoveryCode };
    const response = await postJson(`${serverUrl}/restore`, credentials, entitlementResponseSchema);
    if (response?.status === 'purchased') await credentialStore.saveCredentials(credentials);
    return toPurchaseResult(response);
  }

  async function checkEntitlement(): Promise<PurchaseResult> {
    const response = await fetchEntitlement();
    if (response?.status !== 'purchased' && response?.wasRefunded) return { status: 'refunded' };
    return toPurchaseResult(response);
  }

  return {
    buy: runCheckout,
    restore: (recoveryCode) => (recoveryCode === undefined ? restoreByKey() : restoreByCode(recoveryCode)),
    currentEntitlement: checkEntitlement,
    getRecoveryCode: async () => (await credentialStore.readCredentials())?.recoveryCode ?? null,
  };
}
