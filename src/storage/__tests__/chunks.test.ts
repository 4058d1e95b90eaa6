import { MAX_CHUNK_LENGTH, splitIntoChunks } from '../chunks';

describe('splitIntoChunks', () => {
  it('returns one chunk for text of the maximum length', () => {
    expect(splitIntoChunks('a'.repeat(MAX_CHUNK_LENGTH))).toHaveLength(1);
  });

  it('splits longer text at the maximum length', () => {
    const chunks = splitIntoChunks('a'.repeat(MAX_CHUNK_LENGTH * 2 + 1));

    expect(chunks.map((chunk) => chunk.length)).toEqual([262_144, 262_144, 1]);
  });

  it('moves a surrogate pair on the boundary to the next chunk', () => {
    const chunks = splitIntoChunks(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🥛b`);

    expect(chunks[1]).toBe('🥛b');
  });
});
