import type * as english from '../en/paywall';

export const paywall: typeof english.paywall = {};
