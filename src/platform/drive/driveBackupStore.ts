import { uniqBy } from 'es-toolkit';

import { BackupStoreError, type BackupStore, type StoredBackup } from '@/services/backupStore';

import type { AccessTokenProvider } from './accessTokenProvider';
import { createDriveClient, type DriveClient, type DriveClientOptions } from './driveClient';
import { FILE_FIELDS, parseFilePage } from './driveResponses';
import { uploadFile } from './resumableUpload';

const GOOGLE_DRIVE_OPTIONS: DriveClientOptions = {
  origin: 'https://www.googleapis.com',
  timeoutMs: 20_000,
  initialRetryDelayMs: 500,
};

async function listFiles(client: DriveClient): Promise<StoredBackup[]> {
  const query = new URLSearchParams({
    spaces: 'appDataFolder',
    fields: `nextPageToken,files(${FILE_FIELDS})`,
    pageSize: '1000',
  });
  const files: StoredBackup[] = [];
  for (;;) {
    const url = `${client.origin}/drive/v3/files?${query.toString()}`;
    const response = await client.runWithBackoff(() => client.sendRequest({ method: 'GET', url }));
    const page = parseFilePage(response);
    files.push(...page.files);
    // A short or empty page can have a successor, and a concurrent upload can repeat a file.
    if (!page.nextPageToken) return uniqBy(files, (file) => file.id);
    query.set('pageToken', page.nextPageToken);
  }
}

function getFileUrl(client: DriveClient, id: string): string {
  return `${client.origin}/drive/v3/files/${encodeURIComponent(id)}`;
}

async function downloadFile(client: DriveClient, id: string): Promise<string> {
  const url = `${getFileUrl(client, id)}?alt=media`;
  const response = await client.runWithBackoff(() => client.sendRequest({ method: 'GET', url }));
  return response.text;
}

async function deleteFile(client: DriveClient, id: string): Promise<void> {
  // 404 follows an attempt whose response was lost, or a deletion on another device.
  await client.runWithBackoff(() =>
    client.sendRequest({ method: 'DELETE', url: getFileUrl(client, id), acceptedStatus: 404 }),
  );
}

/** Stores backups in Drive's app-data folder, which only this app can read. */
export function createDriveBackupStore(
  tokenProvider: AccessTokenProvider,
  options = GOOGLE_DRIVE_OPTIONS,
): BackupStore {
  const client = createDriveClient(tokenProvider, options);
  // The device keeps its saved session after the user revokes access elsewhere.
  let isSessionRejected = false;

  function recordFailure(error: unknown): never {
    if (error instanceof BackupStoreError && error.failure === 'signIn') isSessionRejected = true;
    throw error;
  }

  return {
    isSignedIn: () => Promise.resolve(!isSessionRejected && tokenProvider.isSignedIn()),
    async signIn() {
      const isSignedIn = await tokenProvider.signIn();
      if (isSignedIn) isSessionRejected = false;
      return isSignedIn;
    },
    signOut: () => tokenProvider.signOut(),
    list: () => listFiles(client).catch(recordFailure),
    put: (json, fileName) => uploadFile(client, fileName, json).catch(recordFailure),
    get: (id) => downloadFile(client, id).catch(recordFailure),
    deleteBackup: (id) => deleteFile(client, id).catch(recordFailure),
  };
}
