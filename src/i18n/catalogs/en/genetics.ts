export const genetics = {};

export const geneticsFailures = {};
