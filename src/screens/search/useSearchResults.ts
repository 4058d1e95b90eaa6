import { startTransition, useEffect, useState } from 'react';

import { useAppState } from '@/hooks/useApp';
import { runInTimeSlices } from '@/lib/search/runInTimeSlices';
import { buildSearchIndex } from '@/lib/search/searchIndex';
import { searchTasks, type SearchResultGroup } from '@/lib/search/searchTasks';
import { parseSearchTerms, type SearchTerms } from '@/lib/search/searchTerms';

export interface SearchResults {
  query: string;
  terms: SearchTerms;
  groups: readonly SearchResultGroup[];
}

/** Returns the last completed search, whose query can be older than `query`. */
export function useSearchResults(query: string): SearchResults {
  const data = useAppState((state) => state.data);
  const today = useAppState((state) => state.today);
  const [results, setResults] = useState<SearchResults>({ query: '', terms: [], groups: [] });

  useEffect(() => runInTimeSlices(buildSearchIndex(data.tasks)), [data.tasks]);

  useEffect(() => {
    const terms = parseSearchTerms(query);
    return runInTimeSlices(searchTasks(data, terms, today), (groups) =>
      // A keystroke can interrupt the render of a transition.
      startTransition(() => setResults({ query, terms, groups })),
    );
  }, [data, query, today]);

  return results;
}
