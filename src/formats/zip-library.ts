import type * as ZipLibrary from '@zip.js/zip.js/index-native.js';

/**
 * Hermes has neither workers nor compression streams. Expo supplies the other streams that zip.js needs. React Native's
 * `Blob` cannot hold bytes, which rules out `TextReader`, `TextWriter` and `entry.arrayBuffer`.
 */
export const ZIP_RUNTIME_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/** The "native" build inflates in JavaScript, while the default one needs WebAssembly. */
export function loadZipLibrary(): Promise<typeof ZipLibrary> {
  return import('@zip.js/zip.js/index-native.js');
}
