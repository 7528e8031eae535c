export const merge = {};

export const mergeFailures = {};
