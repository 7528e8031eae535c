import { join } from 'node:path';

import { REPOSITORY_ROOT, runExpo } from '../../scripts/expo-cli';

export const PREVIEW_BUILD_DIRECTORY = join(REPOSITORY_ROOT, 'dev/preview/dist');

/** Playwright's global setup. Set `SKIP_PREVIEW_BUILD=1` to reuse the last build. */
export default async function buildPreview(): Promise<void> {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  await runExpo({
    projectRoot: 'dev/preview',
    commandArguments: ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY],
  });
}
