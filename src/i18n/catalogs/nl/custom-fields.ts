import type * as english from '../en/custom-fields';

export const customFields: typeof english.customFields = {};

export const customFieldsFailures: typeof english.customFieldsFailures = {};
