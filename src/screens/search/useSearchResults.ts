import { startTransition, useEffect, useState } from 'react';

import { useAppState } from '@/hooks/useApp';
import type { Task } from '@/lib/model/types';
import { runInTimeSlices } from '@/lib/search/runInTimeSlices';
import { buildSearchIndex } from '@/lib/search/searchIndex';
import { searchTasks } from '@/lib/search/searchTasks';
import { parseSearchTerms, type SearchTerms } from '@/lib/search/searchTerms';

export interface SearchResults {
  query: string;
  terms: SearchTerms;
  items: readonly Task[];
}

/** Returns the last completed search, whose query can be older than `query`. */
export function useSearchResults(query: string): SearchResults {
  const data = useAppState((state) => state.data);
  const today = useAppState((state) => state.today);
  const [results, setResults] = useState<SearchResults>({ query: '', terms: [], items: [] });
  const terms = parseSearchTerms(query);

  useEffect(() => runInTimeSlices(buildSearchIndex(data)), [data]);

  useEffect(() => {
    return runInTimeSlices(searchTasks(data, terms, today), (items) =>
      // A keystroke can interrupt the render of a transition.
      startTransition(() => setResults({ query, terms, items })),
    );
  }, [data, query, terms, today]);

  return results;
}
