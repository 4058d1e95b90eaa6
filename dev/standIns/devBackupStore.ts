import { delay } from 'es-toolkit';

import type { BackupTarget } from '@/lib/settings/settings';
import { BackupStoreError, type BackupStore, type StoredBackup } from '@/services/backupStore';

export interface DevBackupStoreOptions {
  /** Makes `signIn` and every file operation reject; `quota` affects `put` only. */
  failure: 'offline' | 'signIn' | 'quota' | null;
  /** The initial state; `signIn` and `signOut` change it. */
  isSignedOut: boolean;
  latencyMs: number;
}

const PROFILE_ID_KEY = 'dev/backupProfileId';

/** Identifies the browser profile, so that parallel test contexts have separate directories. */
function getProfileId(): string {
  const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_ID_KEY, profileId);
  return profileId;
}

/** Stores backups as files, through `dev/backupMiddleware.js`. */
export function createDevBackupStore(
  target: BackupTarget,
  { failure, isSignedOut, latencyMs }: DevBackupStoreOptions,
): BackupStore {
  let isSignedIn = !isSignedOut;

  async function simulateNetwork(): Promise<void> {
    await delay(latencyMs);
    if (failure === 'offline' || failure === 'signIn') {
      throw new BackupStoreError(failure, `Simulated failure: failure=${failure}`);
    }
  }

  async function sendRequest(fileName: string, init?: RequestInit): Promise<string> {
    await simulateNetwork();
    if (!isSignedIn) throw new BackupStoreError('signIn', `Not signed in: target=${target}`);
    if (failure === 'quota' && init?.method === 'PUT') {
      throw new BackupStoreError(failure, `Simulated failure: failure=${failure}`);
    }
    const url = `/dev-backups/${target}/${getProfileId()}/${encodeURIComponent(fileName)}`;
    const response = await fetch(url, init).catch(() => null);
    // The host of the static export responds too, but without this header.
    if (!response?.headers.has('X-Dev-Backups')) {
      throw new BackupStoreError('offline', `The backup middleware is unreachable: url=${url}`);
    }
    if (!response.ok) throw new BackupStoreError('unknown', await response.text());
    return response.text();
  }

  return {
    isSignedIn: () => Promise.resolve(isSignedIn),
    async signIn() {
      await simulateNetwork();
      isSignedIn = true;
      return true;
    },
    signOut() {
      isSignedIn = false;
      return Promise.resolve();
    },
    list: async () => JSON.parse(await sendRequest('')) as StoredBackup[],
    async put(json, fileName) {
      const headers = { 'X-Modified-At': new Date().toISOString() };
      const body = await sendRequest(fileName, { method: 'PUT', headers, body: json });
      return JSON.parse(body) as StoredBackup;
    },
    get: (id) => sendRequest(id),
    async deleteBackup(id) {
      await sendRequest(id, { method: 'DELETE' });
    },
  };
}
