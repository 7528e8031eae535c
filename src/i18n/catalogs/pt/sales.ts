import type * as english from '../en/sales';

export const sales: typeof english.sales = {};

export const salesFailures: typeof english.salesFailures = {};
