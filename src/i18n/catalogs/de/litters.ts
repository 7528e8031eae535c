import type * as english from '../en/litters';

export const litters: typeof english.litters = {};

export const littersFailures: typeof english.littersFailures = {};
