import type { Timestamp } from '@/lib/dates/wallClock';

export interface StoredBackup {
  id: string;
  fileName: string;
  sizeBytes: number | null;
  modifiedAt: Timestamp;
  /** False while iCloud has the file on this device only. */
  isUploaded: boolean;
}

export type BackupStoreFailure = 'offline' | 'signIn' | 'quota' | 'unknown';

export class BackupStoreError extends Error {
  readonly failure: BackupStoreFailure;

  constructor(failure: BackupStoreFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupStoreError';
    this.failure = failure;
  }
}

/** Operations reject with `BackupStoreError`. Only `signIn` may show a prompt. */
export interface BackupStore {
  isSignedIn(): Promise<boolean>;
  /** Resolves with false when the user cancels. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  list(): Promise<StoredBackup[]>;
  put(json: string, fileName: string): Promise<StoredBackup>;
  get(id: string): Promise<string>;
  deleteBackup(id: string): Promise<void>;
}
