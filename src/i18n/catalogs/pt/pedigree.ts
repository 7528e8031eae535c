import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {};
