export const list = {};

export const listFailures = {};
