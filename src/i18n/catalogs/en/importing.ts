export const importing = {};

export const importingFailures = {};
