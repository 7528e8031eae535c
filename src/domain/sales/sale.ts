import type { IsoDate, Timestamp } from '../dates/iso-date';

export const SALE_STATUSES = ['not_for_sale', 'available', 'reserved', 'sold'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export interface SaleDetails {
  /** In the minor unit of `currency`. */
  readonly priceMinor: number | null;
  /** An ISO 4217 code. */
  readonly currency: string;
  readonly buyerNote: string | null;
  readonly saleDate: IsoDate | null;
}

/** An animal without a sale record is `not_for_sale`. */
export interface Sale extends SaleDetails {
  readonly animalId: string;
  readonly status: SaleStatus;
  readonly statusChangedAt: Timestamp;
}
