import { delay } from 'es-toolkit';

import type { ProgressListener } from '@/lib/backup/progress';
import type { AppData } from '@/lib/model/types';
import type { KeyValueStore } from '@/services/keyValueStore';

import { splitIntoChunks } from './chunks';
import { listChunkKeys, type Manifest, type PartitionEntry } from './storageIndex';
import { getChunkKey } from './storageKeys';
import type { WriteBuffer } from './writeBuffer';

/** In UTF-16 code units. */
const LENGTH_PER_PROGRESS_REPORT = 1024 * 1024;

function getPartitions({ tasks, ...otherPartitions }: AppData): Record<string, unknown> {
  return { ...otherPartitions, ...tasks };
}

/** Rejects when a partition is missing or damaged. Records are not validated: that is too slow. */
export async function readPartitions(
  keyValueStore: KeyValueStore,
  generation: string,
  manifest: Manifest,
): Promise<AppData> {
  const entries = Object.entries(manifest);
  const chunks = await keyValueStore.getValues(
    entries.flatMap(([name, entry]) => listChunkKeys(generation, name, entry)),
  );

  const partitions: Record<string, unknown> = {};
  let chunkOffset = 0;
  for (const [name, [revision, chunkCount, textLength]] of entries) {
    // On Hermes, `join` copies even a single chunk.
    const text = chunks
      .slice(chunkOffset, chunkOffset + chunkCount)
      .reduce<string>((joined, chunk) => joined + (chunk ?? ''), '');
    if (text.length !== textLength) {
      throw new Error(
        `Partition ${name} is missing or damaged: revision=${revision}, length=${text.length}, expected=${textLength}`,
      );
    }
    partitions[name] = JSON.parse(text);
    chunkOffset += chunkCount;
  }

  const { series, categories, ddays, settings, ...tasks } = partitions;
  return { tasks, series, categories, ddays, settings } as AppData;
}

interface WriteOptions {
  generation: string;
  revision: string;
  /** Data that is already stored. A partition that it shares by reference is not written again. */
  base?: { data: AppData; manifest: Manifest } | null;
  onProgress?: ProgressListener;
}

export async function writePartitions(
  buffer: WriteBuffer,
  data: AppData,
  { generation, revision, base, onProgress }: WriteOptions,
): Promise<Manifest> {
  const partitions = getPartitions(data);
  const basePartitions = base && getPartitions(base.data);
  const manifest: Record<string, PartitionEntry> = {};
  const changedNames: string[] = [];
  for (const name of Object.keys(partitions)) {
    const baseEntry = base?.manifest[name];
    if (baseEntry && basePartitions?.[name] === partitions[name]) manifest[name] = baseEntry;
    else changedNames.push(name);
  }

  let unreportedLength = 0;
  for (const [nameIndex, name] of changedNames.entries()) {
    const text = JSON.stringify(partitions[name]);
    const chunks = splitIntoChunks(text);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await buffer.addValue(getChunkKey(generation, name, revision, chunkIndex), chunk);
    }
    manifest[name] = [revision, chunks.length, text.length];

    unreportedLength += text.length;
    if (onProgress && unreportedLength >= LENGTH_PER_PROGRESS_REPORT) {
      unreportedLength = 0;
      onProgress((nameIndex + 1) / changedNames.length);
      // Each report renders, and React throws after 50 nested renders in one event-loop turn.
      await delay(0);
    }
  }
  return manifest;
}
