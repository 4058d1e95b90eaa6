import { graphemeSegments } from 'unicode-segmenter/grapheme';

// Lengths count grapheme clusters.
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_CATEGORY_NAME_LENGTH = 30;

/** Keeps the first `maxLength` grapheme clusters and reads no further than that. */
export function truncateGraphemes(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === maxLength) return text.slice(0, index);
    graphemeCount += 1;
  }
  return text;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return truncateGraphemes(text, maxLength).length < text.length;
}
