import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { PREVIEW_BUILD_DIRECTORY } from './build-preview';

/** No server listens here. A `.localhost` origin is a secure context, which Web Crypto requires. */
export const PREVIEW_ORIGIN = 'http://preview.localhost';

/** Answers requests for `PREVIEW_ORIGIN` from the build directory. Any other request fails with a console error. */
export async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(/^https?:/, (route) => {
    const { origin, pathname } = new URL(route.request().url());
    if (origin !== PREVIEW_ORIGIN) return route.abort('internetdisconnected');
    const filePath = route.request().isNavigationRequest() ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: join(PREVIEW_BUILD_DIRECTORY, filePath) });
  });
}
