export const litters = {};

export const littersFailures = {};
