export const customFields = {};

export const customFieldsFailures = {};
