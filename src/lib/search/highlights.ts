import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { normalizeSearchText } from './normalizeSearchText';
import { containsAnyTerm, type SearchTerms } from './searchTerms';

// Lengths count grapheme clusters.
const EXCERPT_CONTEXT_LENGTH = 16;
const MAX_UNTRUNCATED_PREFIX_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 240;

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Returns one span per grapheme cluster. Normalization can change the length of each. */
function markGraphemes(text: string, terms: SearchTerms): TextSpan[] {
  let normalizedText = '';
  const graphemes = Array.from(graphemeSegments(text), ({ segment }) => {
    const start = normalizedText.length;
    normalizedText += normalizeSearchText(segment);
    return { segment, start, end: normalizedText.length };
  });

  const isOffsetMatched = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      isOffsetMatched.fill(true, offset, offset + term.length);
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }

  return graphemes.map(({ segment, start, end }) => ({
    text: segment,
    isMatch: isOffsetMatched.slice(start, end).includes(true),
  }));
}

/** Splits `text` into alternating spans that do and do not match a term. */
export function splitByMatches(text: string, terms: SearchTerms): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const grapheme of markGraphemes(text, terms)) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === grapheme.isMatch) lastSpan.text += grapheme.text;
    else spans.push(grapheme);
  }
  return spans;
}

function findExcerptStart(graphemes: readonly TextSpan[]): number {
  const matchIndex = graphemes.findIndex((grapheme) => grapheme.isMatch);
  if (matchIndex <= MAX_UNTRUNCATED_PREFIX_LENGTH) return 0;
  const contextStart = matchIndex - EXCERPT_CONTEXT_LENGTH;
  const spaceIndex = graphemes
    .slice(contextStart, matchIndex)
    .findIndex(({ text }) => text === ' ');
  return spaceIndex === -1 ? contextStart : contextStart + spaceIndex + 1;
}

/** Returns the first line of `note` with a term, from shortly before that term; otherwise null. */
export function findNoteExcerpt(note: string, terms: SearchTerms): string | null {
  const line = note.split('\n').find((text) => containsAnyTerm(normalizeSearchText(text), terms));
  if (line === undefined) return null;

  const graphemes = markGraphemes(line.trim(), terms);
  const start = findExcerptStart(graphemes);
  const excerpt = graphemes
    .slice(start, start + MAX_EXCERPT_LENGTH)
    .map(({ text }) => text)
    .join('');
  return start === 0 ? excerpt : `…${excerpt}`;
}
