export interface Cryptography {
  /** Returns a cryptographically random version 4 UUID. */
  createUuid(): string;
  /** Resolves with the hexadecimal SHA-256 digest of `text`. */
  computeSha256(text: string): Promise<string>;
}
