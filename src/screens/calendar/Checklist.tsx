import { useEffect, useRef, useState } from 'react';
import Animated from 'react-native-reanimated';

import { EmptyState } from '@/components/EmptyState';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { getItemKey } from '@/lib/tasks/checklist';
import { deleteItem } from '@/store/taskActions';
import { LAYOUT_TRANSITION } from '@/theme/motion';

import { DeleteScopeSheet } from '../task/DeleteScopeSheet';
import { useCalendarLayout } from './calendarLayout';
import { ChecklistRow } from './ChecklistRow';
import { DayLabels } from './DayLabels';
import type { SwipeableCardRef } from './SwipeableCard';
import { useScrollTarget } from './useScrollTarget';

interface ChecklistProps {
  date: IsoDate;
  items: readonly Task[];
  onReorder: () => void;
}

export function Checklist({ date, items, onReorder }: ChecklistProps) {
  const app = useApp();
  const { t } = useLocalization();
  const { isShort, toolbarClearance } = useCalendarLayout();
  const [occurrenceToDelete, setOccurrenceToDelete] = useState<Task | null>(null);
  const openCard = useRef<SwipeableCardRef | null>(null);
  const { listRef, retryScroll, cancelScroll } = useScrollTarget(items);
  const isEditorOpen = useAppState((state) => state.openEditorCount > 0);

  useEffect(() => {
    if (isEditorOpen) openCard.current?.current?.closeCard();
  }, [isEditorOpen]);

  function setOpenCard(cardRef: SwipeableCardRef | null) {
    const previousCardRef = openCard.current;
    if (previousCardRef !== cardRef) previousCardRef?.current?.closeCard();
    openCard.current = cardRef;
  }

  function handleScrollStart() {
    cancelScroll();
    setOpenCard(null);
  }

  function requestDelete(item: Task) {
    if (item.seriesId === null) deleteItem(app, item);
    else setOccurrenceToDelete(item);
  }

  return (
    <>
      <Animated.FlatList
        ref={listRef}
        testID="checklist"
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => (
          <ChecklistRow
            item={item}
            onSwipeStart={setOpenCard}
            onDelete={requestDelete}
            onReorder={onReorder}
          />
        )}
        ListHeaderComponent={<DayLabels date={date} />}
        ListEmptyComponent={
          <EmptyState
            icon={isShort ? undefined : 'create-outline'}
            title={t('calendar.emptyDay')}
          />
        }
        itemLayoutAnimation={LAYOUT_TRANSITION}
        skipEnteringExitingAnimations
        // On Android, clipping makes rows vanish during the layout animation.
        removeClippedSubviews={false}
        windowSize={7}
        onScrollBeginDrag={handleScrollStart}
        onScrollToIndexFailed={retryScroll}
        contentContainerStyle={{ paddingBottom: toolbarClearance }}
      />
      <DeleteScopeSheet item={occurrenceToDelete} onClose={() => setOccurrenceToDelete(null)} />
    </>
  );
}
