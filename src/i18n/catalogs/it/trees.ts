import type * as english from '../en/trees';

export const trees: typeof english.trees = {};
