import type * as english from '../en/tags';

export const tags: typeof english.tags = {};

export const tagsFailures: typeof english.tagsFailures = {};
