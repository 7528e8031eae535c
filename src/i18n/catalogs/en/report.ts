export const report = {};

export const reportFailures = {};
