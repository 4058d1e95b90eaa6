import type { DataSummary } from '@/lib/backup/dataSummary';
import type { ProgressListener } from '@/lib/backup/progress';
import type { AppData } from '@/lib/model/types';
import type { KeyValueStore } from '@/services/keyValueStore';

import { readPartitions, writePartitions } from './partitions';
import { FORMAT_VERSION, parseIndex, type StorageIndex } from './storageIndex';
import { getIndexKey } from './storageKeys';
import type { WriteBuffer } from './writeBuffer';

/** A stored index, and the data of its current snapshot. */
export interface Commit {
  readonly indexKey: string;
  readonly index: StorageIndex;
  readonly data: AppData;
}

export interface PreRestoreCopy {
  readonly data: AppData;
  readonly isUneditedRestore: boolean;
  readonly summary: DataSummary;
}

export interface CommitRequest {
  readonly data: AppData;
  readonly isUneditedRestore?: boolean;
  readonly isBackedUp?: boolean;
  /** Replaces the stored copy. Without it, the stored copy is kept. */
  readonly preRestoreCopy?: PreRestoreCopy;
  readonly onProgress?: ProgressListener;
}

export interface CommitBase extends Pick<StorageIndex, 'generation' | 'recovery'> {
  /** Null for the first commit of a generation. */
  readonly parent: Commit | null;
}

export async function readCommit(keyValueStore: KeyValueStore, indexKey: string): Promise<Commit> {
  const [indexText] = await keyValueStore.getValues([indexKey]);
  if (!indexText) throw new Error(`Storage index is missing: key=${indexKey}`);
  const index = parseIndex(indexText);
  const data = await readPartitions(keyValueStore, index.generation, index.current.manifest);
  return { indexKey, index, data };
}

/** True when `commit` already holds everything in `request`. */
export function matchesRequest({ data, index }: Commit, request: CommitRequest): boolean {
  const { isUneditedRestore = false, isBackedUp = false } = request;
  return (
    request.data === data &&
    !request.preRestoreCopy &&
    isUneditedRestore === index.current.isUneditedRestore &&
    isBackedUp === index.current.isBackedUp
  );
}

/** Writes the changed partitions and an index under new keys. Does not write the root key. */
export async function writeCommit(
  buffer: WriteBuffer,
  request: CommitRequest,
  { parent, generation, recovery }: CommitBase,
  createRevision: () => string,
): Promise<Commit> {
  const base = parent && { data: parent.data, manifest: parent.index.current.manifest };
  const writeData = (data: AppData, onProgress?: ProgressListener) =>
    writePartitions(buffer, data, { generation, revision: createRevision(), base, onProgress });

  let preRestoreCopy = parent?.index.preRestoreCopy ?? null;
  if (request.preRestoreCopy) {
    const { data, isUneditedRestore, summary } = request.preRestoreCopy;
    preRestoreCopy = { manifest: await writeData(data), isUneditedRestore, summary };
  }

  const { data, isUneditedRestore = false, isBackedUp = false, onProgress } = request;
  const index: StorageIndex = {
    formatVersion: FORMAT_VERSION,
    generation,
    current: { manifest: await writeData(data, onProgress), isUneditedRestore, isBackedUp },
    preRestoreCopy,
    recovery,
  };
  const indexKey = getIndexKey(generation, createRevision());
  await buffer.addValue(indexKey, JSON.stringify(index));
  await buffer.flushValues();
  return { indexKey, index, data };
}
