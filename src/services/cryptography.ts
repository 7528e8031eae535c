export interface Cryptography {
  /** Returns a random version 4 UUID. */
  readonly generateUuid: () => string;
  readonly generateRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the SHA-256 digest of `bytes` as lowercase hexadecimal. */
  readonly computeSha256: (bytes: Uint8Array) => Promise<string>;
}
