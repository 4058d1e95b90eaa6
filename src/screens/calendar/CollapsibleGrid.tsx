import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_INDICATOR_HEIGHT, DragIndicator } from '@/components/DragIndicator';
import { Touchable } from '@/components/Touchable';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { countMonthRows, getRowIndex, MAX_ROW_COUNT } from '@/lib/calendar/gridLayout';
import { getMonth } from '@/lib/dates/isoDate';
import { MIN_TOUCH_SIZE, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { CalendarGrid } from './CalendarGrid';
import { useCalendarLayout } from './calendarLayout';

const TIMING = { duration: TRANSITION_DURATION_MS };
const ACTIVATION_DISTANCE = 14;
/** A drag longer than this changes the mode. */
const TOGGLE_DISTANCE = 24;

interface CollapsibleGridProps {
  /** False during a transition, which slides the whole month behind a shrinking viewport. */
  isWeek: boolean;
  setIsWeek: (isWeek: boolean) => void;
}

/** The month of the single-column layout. A vertical drag, or its handle, collapses it to a week. */
export function CollapsibleGrid({ isWeek, setIsWeek }: CollapsibleGridProps) {
  const { t } = useLocalization();
  const { rowHeight } = useCalendarLayout();
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  const rowCount = useAppState((state) => countMonthRows(getMonth(state.visibleDate), weekStart));
  const rowIndex = useAppState((state) => getRowIndex(state.visibleDate, weekStart));
  /** 0 shows the month and 1 shows the week. */
  const progress = useSharedValue(isWeek ? 1 : 0);
  const startProgress = useSharedValue(0);
  const monthHeight = useDerivedValue(() => withTiming(rowCount * rowHeight, TIMING));

  const viewportStyle = useAnimatedStyle(() => ({
    height: interpolate(progress.get(), [0, 1], [monthHeight.get(), rowHeight]),
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * rowIndex * rowHeight }],
  }));

  function animateToMode(shouldCollapse: boolean) {
    if (!shouldCollapse) setIsWeek(false);
    progress.set(
      withTiming(shouldCollapse ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsWeek, shouldCollapse);
      }),
    );
  }

  const pan = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startProgress.set(progress.get());
      scheduleOnRN(setIsWeek, false);
    })
    .onUpdate(({ translationY }) => {
      progress.set(
        clamp(startProgress.get() - translationY / (monthHeight.get() - rowHeight), 0, 1),
      );
    })
    .onEnd(({ translationY }) => {
      const isToggle = Math.abs(translationY) > TOGGLE_DISTANCE;
      scheduleOnRN(animateToMode, isToggle ? translationY < 0 : startProgress.get() > 0.5);
    });

  const getRowHeight = () => rowHeight;

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Animated.View testID="month-grid" style={[styles.viewport, viewportStyle]}>
          {isWeek ? (
            <CalendarGrid unit="week" getRowHeight={getRowHeight} />
          ) : (
            <Animated.View style={[{ height: MAX_ROW_COUNT * rowHeight }, contentStyle]}>
              <CalendarGrid unit="month" getRowHeight={getRowHeight} />
            </Animated.View>
          )}
        </Animated.View>
        <Touchable
          aria-label={isWeek ? t('calendar.showMonth') : t('calendar.showWeek')}
          aria-expanded={!isWeek}
          hitSlop={(MIN_TOUCH_SIZE - DRAG_INDICATOR_HEIGHT) / 2}
          onPress={() => animateToMode(!isWeek)}
          style={styles.handle}
        >
          <DragIndicator />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  handle: { width: 96, alignSelf: 'center' },
});
