/** At most 240 bytes of UTF-8, which leaves room for an extension within the file systems' limit of 255. */
const MAX_BASE_NAME_LENGTH = 80;

/** Characters that Android, iOS or Windows reserves, control characters and unpaired surrogates. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}\p{Cs}]/gu;

/** Returns `title` as a file name without an extension, or `fallbackName` if none of its characters is allowed. */
export function toBaseFileName(title: string, fallbackName: string): string {
  const baseName = title
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
  return baseName === '' ? fallbackName : baseName;
}
