/** Holds the key of the current index. Writing it is the commit point. */
export const ROOT_KEY = 'root';
/** The value of the root key before the first commit. */
export const EMPTY_ROOT = 'empty';

const INDEX_PREFIX = 'index/';
const PARTITION_PREFIX = 'partition/';

export function getIndexKey(generation: string, revision: string): string {
  return `${INDEX_PREFIX}${generation}/${revision}`;
}

export function getChunkKey(
  generation: string,
  partitionName: string,
  revision: string,
  chunkIndex: number,
): string {
  return `${PARTITION_PREFIX}${generation}/${partitionName}/${revision}/${chunkIndex}`;
}

/** True for index and partition keys, the only keys that cleanup may remove. */
export function isDataKey(key: string): boolean {
  return key.startsWith(INDEX_PREFIX) || key.startsWith(PARTITION_PREFIX);
}

export function getKeyGeneration(dataKey: string): string | undefined {
  return dataKey.split('/')[1];
}
