import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo, useRef, useState } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { listRowIndicators, RowDetails } from '@/components/RowDetails';
import { TaskRow } from '@/components/TaskRow';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';
import type { Task } from '@/lib/model/types';
import { getItemKey } from '@/lib/tasks/checklist';
import { ROW_GAP } from '@/theme/metrics';
import { FADE_IN, FADE_OUT } from '@/theme/motion';

import { SwipeableCard, type SwipeableCardRef } from './SwipeableCard';
import { SwipeActions, useSwipeActions } from './SwipeActions';

interface ChecklistRowProps {
  item: Task;
  onSwipeStart: (cardRef: SwipeableCardRef) => void;
  onDelete: (item: Task) => void;
  onReorder: () => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  item,
  onSwipeStart,
  onDelete,
  onReorder,
}: ChecklistRowProps) {
  const { t, formatTime } = useLocalization();
  const navigation = useNavigation();
  const category = useCategoriesById().get(item.categoryId);
  const actions = useSwipeActions(item, onDelete);
  const cardRef: SwipeableCardRef = useRef(null);
  // Only a swiped row has buttons and an exit animation, which keeps the others cheap to mount.
  const [isSwiped, setIsSwiped] = useState(false);

  const timeText = item.time && formatTime(item.time);
  const indicators = listRowIndicators(item, t);
  const labelParts = [
    item.title,
    timeText,
    category?.name,
    ...indicators.map(({ label }) => label),
  ];

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(cardRef);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'reorder') onReorder();
    else actions.find(({ name }) => name === actionName)?.onPress();
  }

  return (
    <Animated.View entering={FADE_IN} exiting={isSwiped ? FADE_OUT : undefined} style={styles.row}>
      {isSwiped && (
        <SwipeActions actions={actions} onAnyPress={() => cardRef.current?.closeCard()} />
      )}
      <SwipeableCard
        ref={cardRef}
        isSwiped={isSwiped}
        onSwipeStart={handleSwipeStart}
        onClosed={() => setIsSwiped(false)}
      >
        <TaskRow
          item={item}
          details={<RowDetails timeText={timeText} indicators={indicators} />}
          bodyProps={{
            'aria-label': compact(labelParts).join(', '),
            accessibilityActions: [
              ...actions
                .filter(({ isDisabled }) => !isDisabled)
                .map(({ name, description }) => ({ name, label: description })),
              { name: 'reorder', label: t('calendar.reorder.title') },
            ],
            onAccessibilityAction: handleAccessibilityAction,
            onPress: () =>
              navigation.navigate('TaskDetail', { date: item.date, itemKey: getItemKey(item) }),
            onLongPress: onReorder,
          }}
        />
      </SwipeableCard>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: ROW_GAP } });
