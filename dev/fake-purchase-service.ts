import type { DeviceStateStore } from '../src/services/device-state-store';
import type { PurchaseResult, PurchaseService, PurchaseTransaction } from '../src/services/purchase-service';

type PurchaseStatus = PurchaseResult['status'];

const TRANSACTION: PurchaseTransaction = {
  productId: 'premium',
  transactionId: 't-001',
  purchaseDate: '2025-02-03T10:00:00Z',
};
const RECOVERY_CODE = '7KQ2M9XD4HTBW31C';
const STATUS_KEY = 'fakePurchaseStatus';

/** A store in which `buy` succeeds and `restore` and `currentEntitlement` report the last purchase or refund. */
export class FakePurchaseService implements PurchaseService {
  /** Milliseconds that each call waits before it responds. */
  delayMs = 0;
  private nextOutcome: PurchaseStatus | Error | null = null;
  private recordedStatus: PurchaseStatus = 'notFound';
  private readonly stateStore: DeviceStateStore | undefined;

  /** With `stateStore`, a purchase is also remembered across launches. */
  constructor(stateStore?: DeviceStateStore) {
    this.stateStore = stateStore;
  }

  buy = (): Promise<PurchaseResult> => this.createResult('purchased');

  restore = async (recoveryCode?: string): Promise<PurchaseResult> => {
    if (recoveryCode === undefined) return this.currentEntitlement();
    return this.createResult(recoveryCode === RECOVERY_CODE ? 'purchased' : 'notFound');
  };

  currentEntitlement = async (): Promise<PurchaseResult> => this.createResult(await this.getRecordedStatus());

  getRecoveryCode = async (): Promise<string | null> =>
    (await this.getRecordedStatus()) === 'notFound' ? null : RECOVERY_CODE;

  /** Makes the next `buy`, `restore` or `currentEntitlement` resolve with this status, or reject with this error. */
  setNextOutcome(outcome: PurchaseStatus | Error): void {
    this.nextOutcome = outcome;
  }

  private async createResult(defaultStatus: PurchaseStatus): Promise<PurchaseResult> {
    const outcome = this.nextOutcome ?? defaultStatus;
    this.nextOutcome = null;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (outcome instanceof Error) throw outcome;
    if (outcome === 'purchased' || outcome === 'refunded') await this.recordStatus(outcome);
    return outcome === 'purchased' ? { status: outcome, transaction: TRANSACTION } : { status: outcome };
  }

  private async recordStatus(status: PurchaseStatus): Promise<void> {
    this.recordedStatus = status;
    await this.stateStore?.setItem(STATUS_KEY, status);
  }

  private async getRecordedStatus(): Promise<PurchaseStatus> {
    const storedStatus = await this.stateStore?.getItem(STATUS_KEY);
    return storedStatus === 'purchased' || storedStatus === 'refunded' ? storedStatus : this.recordedStatus;
  }
}
