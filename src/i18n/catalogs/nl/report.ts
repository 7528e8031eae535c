import type * as english from '../en/report';

export const report: typeof english.report = {};

export const reportFailures: typeof english.reportFailures = {};
