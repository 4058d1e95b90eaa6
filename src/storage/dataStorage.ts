import { attemptAsync } from 'es-toolkit';

import type { Services } from '@/services/services';

import {
  matchesRequest,
  readCommit,
  writeCommit,
  type Commit,
  type CommitBase,
  type CommitRequest,
  type PreRestoreCopy,
} from './commits';
import { readPartitions } from './partitions';
import { listReferencedKeys, listReplacedKeys } from './storageIndex';
import { EMPTY_ROOT, getKeyGeneration, isDataKey, ROOT_KEY } from './storageKeys';
import { createWriteBuffer } from './writeBuffer';

export type StorageServices = Pick<Services, 'keyValueStore' | 'cryptography'>;

/** Each commit is atomic. Calls must not overlap, which `Repository` ensures. */
export interface DataStorage {
  /** Resolves with null before the first commit, and rejects when storage is unreadable. */
  loadCommit(): Promise<Commit | null>;
  /** Requires a successful load, or a commit of one of the two kinds below. */
  commitChanges(request: CommitRequest): Promise<Commit>;
  /** Starts a new generation, after which every older data key is unreferenced. */
  commitReset(request: CommitRequest): Promise<Commit>;
  /** Starts a new generation, and protects every older data key from cleanup. */
  commitRecovery(request: CommitRequest): Promise<Commit>;
  readPreRestoreCopy(): Promise<PreRestoreCopy>;
  /** Lists every key, so it is for launch and erase, not for each commit. */
  removeUnreferencedKeys(): Promise<void>;
  getGeneration(): string;
}

/** The last group of a UUID: 48 random bits. */
const SHORT_ID_LENGTH = 12;

export function createDataStorage({ keyValueStore, cryptography }: StorageServices): DataStorage {
  /** Null until the data is loaded. */
  let loadedBase: CommitBase | null = null;
  /** The last value read from, or successfully written to, the root key. */
  let rootValue: string | null = null;
  /** A root write that was reported as failed may have been applied. */
  let isRootUncertain = false;
  /** Safe to remove only after the next successful root write. */
  let obsoleteKeys: string[] = [];

  const createShortId = () => cryptography.createUuid().slice(-SHORT_ID_LENGTH);

  function createInitialBase(): CommitBase {
    return { parent: null, generation: createShortId(), recovery: null };
  }

  function getLoadedBase(): CommitBase {
    if (!loadedBase) throw new Error('Storage is not loaded: loadCommit() has not succeeded');
    return loadedBase;
  }

  async function writeRoot(value: string): Promise<void> {
    isRootUncertain = true;
    await keyValueStore.setValues([[ROOT_KEY, value]]);
    isRootUncertain = false;
    rootValue = value;
  }

  async function removeObsoleteKeys(): Promise<void> {
    if (obsoleteKeys.length > 0) await keyValueStore.removeValues(obsoleteKeys);
    obsoleteKeys = [];
  }

  async function publishCommit(request: CommitRequest, base: CommitBase): Promise<Commit> {
    // Without a root, an interrupted first commit would look like damaged storage.
    if (loadedBase && rootValue === null) await writeRoot(EMPTY_ROOT);

    const buffer = createWriteBuffer(keyValueStore);
    let commit: Commit;
    try {
      commit = await writeCommit(buffer, request, base, createShortId);
      await writeRoot(commit.indexKey);
    } catch (error) {
      obsoleteKeys.push(...buffer.keys);
      // On a full disk, each retry would otherwise leave less space for the next.
      if (!isRootUncertain) await attemptAsync(removeObsoleteKeys);
      throw error;
    }

    loadedBase = toCommitBase(commit);
    if (base.parent) {
      obsoleteKeys.push(base.parent.indexKey, ...listReplacedKeys(base.parent.index, commit.index));
    }
    // The commit is durable. If this removal fails, the next commit or launch repeats it.
    await attemptAsync(removeObsoleteKeys);
    return commit;
  }

  async function loadCommit(): Promise<Commit | null> {
    [rootValue = null] = await keyValueStore.getValues([ROOT_KEY]);
    if (rootValue === null && (await keyValueStore.listKeys()).some(isDataKey)) {
      throw new Error(`Data keys exist without a root: key=${ROOT_KEY}`);
    }
    const indexKey = rootValue === EMPTY_ROOT ? null : rootValue;
    const commit = indexKey === null ? null : await readCommit(keyValueStore, indexKey);
    loadedBase = commit ? toCommitBase(commit) : createInitialBase();
    // The loaded commit may be one that was reported as failed.
    obsoleteKeys = [];
    isRootUncertain = false;
    return commit;
  }

  async function commitChanges(request: CommitRequest): Promise<Commit> {
    const base = getLoadedBase();
    if (base.parent && !isRootUncertain && matchesRequest(base.parent, request)) return base.parent;
    return publishCommit(request, base);
  }

  async function readPreRestoreCopy(): Promise<PreRestoreCopy> {
    const { parent, generation } = getLoadedBase();
    const copy = parent?.index.preRestoreCopy;
    if (!copy) throw new Error(`No pre-restore copy exists: generation=${generation}`);
    const data = await readPartitions(keyValueStore, generation, copy.manifest);
    return { data, isUneditedRestore: copy.isUneditedRestore, summary: copy.summary };
  }

  async function removeUnreferencedKeys(): Promise<void> {
    if (isRootUncertain) throw new Error('Cleanup is unsafe: the last root write failed');
    const { parent, generation, recovery } = getLoadedBase();
    const referencedKeys = new Set(
      parent && [parent.indexKey, ...listReferencedKeys(parent.index)],
    );
    obsoleteKeys = (await keyValueStore.listKeys())
      .filter((key) => isDataKey(key) && !referencedKeys.has(key))
      .filter((key) => !recovery || getKeyGeneration(key) === generation);
    await removeObsoleteKeys();
  }

  return {
    loadCommit,
    commitChanges,
    commitReset: (request) => publishCommit(request, createInitialBase()),
    commitRecovery: (request) =>
      publishCommit(request, { ...createInitialBase(), recovery: { replacedRoot: rootValue } }),
    readPreRestoreCopy,
    removeUnreferencedKeys,
    getGeneration: () => getLoadedBase().generation,
  };
}

function toCommitBase(parent: Commit): CommitBase {
  return { parent, generation: parent.index.generation, recovery: parent.index.recovery };
}
