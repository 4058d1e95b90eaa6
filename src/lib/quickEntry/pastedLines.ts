import { MAX_TITLE_LENGTH, truncateGraphemes } from '@/lib/model/textLimits';

export const MAX_PASTED_LINE_COUNT = 1000;

const NON_BLANK_LINE = /[^\s\u200B][^\r\n\u2028\u2029]*/g;
const LIST_MARKER = /^(?:- \[ \]|[-*•])(?:\s+|$)/;

/** Returns the empty string for a blank line. */
export function normalizeTitle(line: string): string {
  return truncateGraphemes(line.trim(), MAX_TITLE_LENGTH).trimEnd();
}

/** Returns null, without reading further, once `text` exceeds `MAX_PASTED_LINE_COUNT` titles. */
export function parsePastedLines(text: string): string[] | null {
  const titles: string[] = [];
  for (const [line] of text.matchAll(NON_BLANK_LINE)) {
    const title = normalizeTitle(line.replace(LIST_MARKER, ''));
    if (title !== '') titles.push(title);
    if (titles.length > MAX_PASTED_LINE_COUNT) return null;
  }
  return titles;
}
