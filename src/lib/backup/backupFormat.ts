export const SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 64;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** A UTF-16 code unit takes at most this many bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** `dataTooLarge` occurs when writing a backup, and the others when reading one. */
export type BackupRefusal = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge' | 'dataTooLarge';

export class BackupFormatError extends Error {
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupFormatError';
    this.refusal = refusal;
  }
}

export function exceedsSizeLimit(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) return false;
  return text.length > MAX_BACKUP_BYTES || new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
}

/** Call before reading a file. `sizeBytes` is null when the source does not report it. */
export function assertReadableSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupFormatError('tooLarge', `Backup is too large: sizeBytes=${sizeBytes}`);
  }
}
