export const sales = {};

export const salesFailures = {};
