import type * as english from '../en/transfer';

export const transfer: typeof english.transfer = {};

export const transferFailures: typeof english.transferFailures = {};
