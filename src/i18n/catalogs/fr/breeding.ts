import type * as english from '../en/breeding';

export const breeding: typeof english.breeding = {};

export const breedingFailures: typeof english.breedingFailures = {};
