import { normalizeSearchText } from './normalizeSearchText';

/** The normalized words of a query. */
export type SearchTerms = readonly string[];

export function parseSearchTerms(query: string): SearchTerms {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(normalizedText: string, terms: SearchTerms): boolean {
  // Runs once per task, and on Hermes `every` and its closure cost more than the comparison.
  for (let index = 0; index < terms.length; index += 1) {
    if (!normalizedText.includes(terms[index] ?? '')) return false;
  }
  return true;
}

export function containsAnyTerm(normalizedText: string, terms: SearchTerms): boolean {
  return terms.some((term) => normalizedText.includes(term));
}
