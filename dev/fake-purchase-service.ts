import type { DeviceStateStore } from '../src/services/device-state-store';
import type { PurchaseResult, PurchaseService, PurchaseTransaction } from '../src/services/purchase-service';

type PurchaseStatus = PurchaseResult['status'];

const TRANSACTION: PurchaseTransaction = {
  productId: 'premium',
  transactionId: 't-001',
  purchaseDate: '2025-02-03T10:00:00Z',
};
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

  restore = async (): Promise<PurchaseResult> => this.createResult(await this.getRecordedStatus());

  currentEntitlement = async (): Promise<PurchaseResult> => this.createResult(await this.getRecordedStatus());

  /** Makes the next call of any method resolve with this status, or reject with this error. */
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
