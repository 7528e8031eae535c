/** Crockford's Base32 alphabet, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** At 5 bits per character, a code has 80 random bits. */
export const RECOVERY_CODE_LENGTH = 16;
export const RECOVERY_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);

/** Returns one character for each of `randomBytes`. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Ignores case, spaces and dashes, and reads the letters O, I and L as the digits that they resemble. */
export function normalizeRecoveryCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns `recoveryCode` in groups of four characters. */
export function formatRecoveryCode(recoveryCode: string): string {
  return recoveryCode.replace(/.{4}(?=.)/g, '$&-');
}
