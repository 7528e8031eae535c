import type * as english from '../en/onboarding';

export const onboarding: typeof english.onboarding = {};
