import { delay } from 'es-toolkit';

import {
  BackupStoreError,
  type BackupStore,
  type BackupStoreFailure,
  type StoredBackup,
} from '@/services/backupStore';

import {
  ICLOUD_OFFLINE_CODE,
  ICLOUD_UNAVAILABLE_CODE,
  type ICloudDocumentsModule,
  type ICloudFile,
} from '../../modules/icloud-documents';

const UPLOAD_POLL_INTERVAL_MS = 1000;
const UPLOAD_POLL_COUNT = 10;

function classifyError(error: unknown): BackupStoreFailure {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === ICLOUD_UNAVAILABLE_CODE) return 'signIn';
  return code === ICLOUD_OFFLINE_CODE ? 'offline' : 'unknown';
}

function throwStoreError(cause: unknown): never {
  throw new BackupStoreError(classifyError(cause), `iCloud failed: ${String(cause)}`, { cause });
}

function toStoredBackup(file: ICloudFile): StoredBackup {
  return {
    id: file.fileName,
    fileName: file.fileName,
    sizeBytes: file.sizeBytes ?? null,
    modifiedAt: new Date(file.modifiedAtMs).toISOString(),
    isUploaded: file.isUploaded,
  };
}

export function createICloudBackupStore(documents: ICloudDocumentsModule): BackupStore {
  /** Resolves with null when the upload has no result yet, as when the device is offline. */
  async function waitForUploadResult(fileName: string): Promise<ICloudFile | null> {
    for (let pollIndex = 0; pollIndex < UPLOAD_POLL_COUNT; pollIndex++) {
      await delay(UPLOAD_POLL_INTERVAL_MS);
      // The file is already written, so a failed query is not a failed backup.
      const files = await documents.listFiles().catch(() => null);
      if (!files) return null;
      const file = files.find((candidate) => candidate.fileName === fileName);
      if (file?.isUploaded || file?.isOverQuota) return file;
    }
    return null;
  }

  const isSignedIn = () => documents.isAvailable().catch(throwStoreError);

  return {
    isSignedIn,

    // The account belongs to the device, so an app can neither sign in nor sign out.
    async signIn() {
      if (await isSignedIn()) return true;
      throw new BackupStoreError('signIn', 'The iCloud container is unavailable');
    },
    signOut: () => Promise.resolve(),

    async list() {
      const files = await documents.listFiles().catch(throwStoreError);
      return files.map(toStoredBackup);
    },

    async put(json, fileName) {
      const writtenFile = await documents.writeFile(fileName, json).catch(throwStoreError);
      const file = (await waitForUploadResult(fileName)) ?? writtenFile;
      if (!file.isOverQuota) return toStoredBackup(file);
      // Otherwise each retry would leave one more file that cannot be uploaded.
      await documents.deleteFile(fileName).catch(throwStoreError);
      throw new BackupStoreError('quota', `iCloud storage is full: fileName=${fileName}`);
    },

    get: (id) => documents.readFile(id).catch(throwStoreError),
    deleteBackup: (id) => documents.deleteFile(id).catch(throwStoreError),
  };
}
