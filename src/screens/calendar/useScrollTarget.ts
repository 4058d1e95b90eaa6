import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { useApp, useAppState } from '@/hooks/useApp';
import type { Task } from '@/lib/model/types';
import { getItemKey } from '@/lib/tasks/checklist';
import { setScrollTarget } from '@/store/calendarActions';

const RETRY_DELAY_MS = 100;
/** Above the middle of the list, whose bottom is under the toolbar. */
const VIEW_POSITION = 0.4;

/** Scrolls the checklist to `state.scrollTarget`, once Quick Entry no longer covers it. */
export function useScrollTarget(items: readonly Task[]) {
  const app = useApp();
  const listRef = useRef<FlatList<Task>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const target = useAppState((state) => (state.isQuickEntryOpen ? null : state.scrollTarget));

  useEffect(() => {
    if (!target) return;
    setScrollTarget(app, undefined);
    const index = items.findIndex((item) => getItemKey(item) === getItemKey(target));
    if (index > 0) listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION });
  }, [app, items, target]);

  /** The row is not measured yet. Scrolling towards it makes the list render more rows. */
  function retryScroll({ index, averageItemLength }: { index: number; averageItemLength: number }) {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => setScrollTarget(app, items[index]), RETRY_DELAY_MS);
  }

  return { listRef, retryScroll, cancelScroll: () => clearTimeout(retryTimerRef.current) };
}
