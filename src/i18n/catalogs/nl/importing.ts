import type * as english from '../en/importing';

export const importing: typeof english.importing = {};

export const importingFailures: typeof english.importingFailures = {};
