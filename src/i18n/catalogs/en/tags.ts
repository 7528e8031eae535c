export const tags = {};

export const tagsFailures = {};
