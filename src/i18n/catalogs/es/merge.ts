import type * as english from '../en/merge';

export const merge: typeof english.merge = {};

export const mergeFailures: typeof english.mergeFailures = {};
