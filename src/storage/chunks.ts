/** In UTF-16 code units: at most 768 KB as UTF-8. Android cannot read a row above about 2 MB. */
export const MAX_CHUNK_LENGTH = 256 * 1024;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair: native storage encodes as UTF-8, which corrupts a lone half. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
