import type * as english from '../en/list';

export const list: typeof english.list = {};

export const listFailures: typeof english.listFailures = {};
