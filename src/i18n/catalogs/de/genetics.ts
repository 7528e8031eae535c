import type * as english from '../en/genetics';

export const genetics: typeof english.genetics = {};

export const geneticsFailures: typeof english.geneticsFailures = {};
