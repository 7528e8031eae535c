export const transfer = {};

export const transferFailures = {};
