import type * as english from '../en/certificate';

export const certificate: typeof english.certificate = {};
