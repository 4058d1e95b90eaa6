import { isPlainObject } from 'es-toolkit';

import type { DataSummary } from '@/lib/backup/dataSummary';

import { getChunkKey } from './storageKeys';

export const FORMAT_VERSION = 1;

/** Every manifest has these partitions. Each other partition is a month, named `YYYY-MM`. */
const REQUIRED_PARTITION_NAMES = ['series', 'categories', 'ddays', 'settings'];

/** A tuple, because every commit rewrites the index. `textLength` is that of the joined chunks. */
export type PartitionEntry = readonly [revision: string, chunkCount: number, textLength: number];

/** Locates one complete `AppData`, by partition name. */
export type Manifest = Readonly<Record<string, PartitionEntry>>;

interface Snapshot {
  readonly manifest: Manifest;
  /** True when the records came from a restore and have not been edited since. */
  readonly isUneditedRestore: boolean;
}

export interface StorageIndex {
  readonly formatVersion: typeof FORMAT_VERSION;
  /** A random id in every data key. An install, an erase and a recovery each start a new one. */
  readonly generation: string;
  readonly current: Snapshot & { readonly isBackedUp: boolean };
  readonly preRestoreCopy: (Snapshot & { readonly summary: DataSummary }) | null;
  /** Set by a restore over unreadable storage. Cleanup then skips the other generations. */
  readonly recovery: { readonly replacedRoot: string | null } | null;
}

function isPartitionEntry(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    Number.isInteger(value[1]) &&
    Number.isInteger(value[2])
  );
}

function isManifest(value: unknown): boolean {
  return (
    isPlainObject(value) &&
    REQUIRED_PARTITION_NAMES.every((name) => name in value) &&
    Object.values(value).every(isPartitionEntry)
  );
}

function isSnapshot(value: unknown): boolean {
  return isPlainObject(value) && isManifest(value.manifest);
}

// Written without zod, which would otherwise be evaluated on every launch.
function isStorageIndex(value: unknown): value is StorageIndex {
  return (
    isPlainObject(value) &&
    value.formatVersion === FORMAT_VERSION &&
    typeof value.generation === 'string' &&
    isSnapshot(value.current) &&
    (value.preRestoreCopy === null || isSnapshot(value.preRestoreCopy)) &&
    (value.recovery === null || isPlainObject(value.recovery))
  );
}

export function parseIndex(text: string): StorageIndex {
  const value: unknown = JSON.parse(text);
  if (isStorageIndex(value)) return value;
  throw new Error(`Storage index is invalid: expected formatVersion=${FORMAT_VERSION}`);
}

export function listChunkKeys(
  generation: string,
  partitionName: string,
  [revision, chunkCount]: PartitionEntry,
): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    getChunkKey(generation, partitionName, revision, chunkIndex),
  );
}

function listEntries({ current, preRestoreCopy }: StorageIndex): [string, PartitionEntry][] {
  return Object.entries(current.manifest).concat(Object.entries(preRestoreCopy?.manifest ?? {}));
}

export function listReferencedKeys(index: StorageIndex): string[] {
  return listEntries(index).flatMap(([name, entry]) =>
    listChunkKeys(index.generation, name, entry),
  );
}

function hasRevision(index: StorageIndex, partitionName: string, revision: string): boolean {
  return (
    index.current.manifest[partitionName]?.[0] === revision ||
    index.preRestoreCopy?.manifest[partitionName]?.[0] === revision
  );
}

/** Lists the partition keys that `previous` refers to and `next` does not. */
export function listReplacedKeys(previous: StorageIndex, next: StorageIndex): string[] {
  return listEntries(previous)
    .filter(([name, [revision]]) => !hasRevision(next, name, revision))
    .flatMap(([name, entry]) => listChunkKeys(previous.generation, name, entry));
}
