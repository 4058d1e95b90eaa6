import {
  BackupStoreError,
  type BackupStore,
  type BackupStoreFailure,
  type StoredBackup,
} from '@/services/backupStore';
import type { Clock } from '@/services/clock';

/** Starts signed in, online and empty. */
export function createFakeBackupStore(clock: Clock) {
  const files = new Map<string, { backup: StoredBackup; json: string }>();
  let isSignedIn = true;
  let currentFailure: BackupStoreFailure | null = null;
  let createdFileCount = 0;

  function assertAvailable(): void {
    const failure = isSignedIn ? currentFailure : 'signIn';
    // A full account can still list, download and delete.
    if (failure && failure !== 'quota') throw createError(failure);
  }

  function addFile(json: string, overrides: Partial<StoredBackup> = {}): StoredBackup {
    createdFileCount += 1;
    const backup = {
      id: `backup-${createdFileCount}`,
      fileName: `backup-${createdFileCount}.json`,
      sizeBytes: Buffer.byteLength(json),
      modifiedAt: clock.getNow().toISOString(),
      isUploaded: true,
      ...overrides,
    };
    files.set(backup.id, { backup, json });
    return backup;
  }

  const backupStore = {
    isSignedIn: jest.fn(async () => isSignedIn),
    signIn: jest.fn(async (): Promise<boolean> => {
      if (currentFailure && currentFailure !== 'quota') throw createError(currentFailure);
      isSignedIn = true;
      return true;
    }),
    signOut: jest.fn(async () => {
      isSignedIn = false;
    }),
    list: jest.fn(async () => {
      assertAvailable();
      return [...files.values()].map(({ backup }) => backup);
    }),
    put: jest.fn(async (json: string, fileName: string) => {
      assertAvailable();
      if (currentFailure) throw createError(currentFailure);
      return addFile(json, { fileName });
    }),
    get: jest.fn(async (id: string) => {
      assertAvailable();
      const file = files.get(id);
      if (!file) throw new BackupStoreError('unknown', `Backup does not exist: id=${id}`);
      return file.json;
    }),
    deleteBackup: jest.fn(async (id: string) => {
      assertAvailable();
      files.delete(id);
    }),
  } satisfies BackupStore;

  return {
    ...backupStore,
    files,
    /** Adds a file as another device would, whatever the sign-in state. */
    addFile,
    setFailure(failure: BackupStoreFailure | null) {
      currentFailure = failure;
    },
    setSignedIn(value: boolean) {
      isSignedIn = value;
    },
  };
}

function createError(failure: BackupStoreFailure): BackupStoreError {
  return new BackupStoreError(failure, `Injected backup store fault: failure=${failure}`);
}
