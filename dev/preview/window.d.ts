import type { router } from 'expo-router';

import type { DevelopmentServices } from '../development-services';

declare global {
  interface Window {
    /** Set once the app is registered, for browser tests and the browser console. */
    preview: { readonly services: DevelopmentServices; readonly router: typeof router };
    /** A browser test sets this to change the services before the app starts. */
    beforePreviewStart?: (services: DevelopmentServices) => unknown;
  }
}
