import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'dist');
/** Source map paths start at the repository root. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|server)\/|^\/src\/.*\.test\.tsx?$/;

interface ExportMetadata {
  readonly fileMetadata: Record<Platform, { readonly bundle: string }>;
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development or server code: ${forbiddenSources.join(', ')}`);
  }
  const megabyteCount = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);
}

async function checkBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo({
    projectRoot: '.',
    commandArguments: ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    // A release build requires an address. These bundles are only inspected.
    environment: { PURCHASE_SERVER_URL: 'https://purchases.invalid' },
  });
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;
  for (const platform of PLATFORMS) checkBundle(platform, join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}

void checkBundles();
