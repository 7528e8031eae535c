import { Paths } from 'expo-file-system';

import type { StoragePath } from '../services/file-store';

const DOCUMENTS_URI = Paths.document.uri;
const CACHE_URI = Paths.cache.uri;

/** Returns the percent-encoded `file://` URI of `path`. */
export function getStorageUri(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  if (segments.includes('..')) throw new Error(`path must not contain a ".." segment: ${path}`);
  // `Paths.join` leaves characters such as `[` and `|` unencoded, and Android's `URI.create` throws on them.
  return (root === 'documents' ? DOCUMENTS_URI : CACHE_URI) + segments.map(encodeURIComponent).join('/');
}
