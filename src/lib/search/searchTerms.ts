import { normalizeSearchText } from './normalizeSearchText';

/** The normalized words of a query. */
export type SearchTerms = readonly string[];

export function parseSearchTerms(query: string): SearchTerms {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(normalizedText: string, terms: SearchTerms): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

export function containsAnyTerm(normalizedText: string, terms: SearchTerms): boolean {
  return terms.some((term) => normalizedText.includes(term));
}
