import { uniq } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_ANIMATION } from '@/theme/motion';

const ACTIVATION_DISTANCE = 12;
/** A release continues at its velocity for this long when the target page is chosen. */
const PROJECTION_SECONDS = 0.15;
/** The fraction of the width that a swipe must cover to change the page. */
const PAGE_THRESHOLD = 0.2;

interface PagerProps {
  index: number;
  minIndex: number;
  maxIndex: number;
  onChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/** Fills its parent with pages that follow a horizontal drag. At rest, only one page is mounted. */
export function Pager({ index, minIndex, maxIndex, onChange, renderPage }: PagerProps) {
  const width = useSharedValue(1);
  const startPosition = useSharedValue(0);
  /** The fractional page index during a swipe; null at rest. */
  const position = useSharedValue<number | null>(null);
  /** The first of the two pages that a swipe exposes; null at rest. */
  const [leftIndex, setLeftIndex] = useState<number | null>(null);

  useAnimatedReaction(
    () => {
      const currentPosition = position.get();
      // An integer exposes no second page. It is also the last frame of a swipe, which this
      // reaction sees after the animation's callback has run.
      const isBetweenPages = currentPosition !== null && !Number.isInteger(currentPosition);
      return isBetweenPages ? Math.floor(currentPosition) : null;
    },
    (exposedIndex, previousIndex) => {
      if (exposedIndex !== null && exposedIndex !== previousIndex)
        scheduleOnRN(setLeftIndex, exposedIndex);
    },
  );

  // Cleared only after React has committed the new `index`, so the old page never shows again.
  useEffect(() => {
    if (leftIndex === null) position.set(null);
  }, [leftIndex, index, position]);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart(() => startPosition.set(position.get() ?? index))
    .onUpdate(({ translationX }) => {
      position.set(clamp(startPosition.get() - translationX / width.get(), minIndex, maxIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / width.get();
      const step = Math.abs(distance) > PAGE_THRESHOLD ? Math.sign(distance) : 0;
      const targetIndex = clamp(Math.round(startPosition.get()) + step, minIndex, maxIndex);
      if (targetIndex !== index) scheduleOnRN(onChange, targetIndex);
      if (position.get() === null) return;
      position.set(
        withTiming(targetIndex, SETTLE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(setLeftIndex, null);
        }),
      );
    });

  const keyOffset = useKeyOffset(index, leftIndex === null);
  const pageIndexes = leftIndex === null ? [index] : uniq([leftIndex, leftIndex + 1, index]);

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        {pageIndexes.map((pageIndex) => (
          <Page
            key={pageIndex - keyOffset}
            pageIndex={pageIndex}
            currentIndex={index}
            position={position}
            width={width}
          >
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

/**
 * Sums the changes of `index` at rest. Subtracted from a page's key, it makes such a change update
 * the mounted page instead of creating about 200 views, which saves a fifth of the time.
 */
function useKeyOffset(index: number, isAtRest: boolean): number {
  const [previousIndex, setPreviousIndex] = useState(index);
  const [keyOffset, setKeyOffset] = useState(0);
  if (index !== previousIndex) {
    setPreviousIndex(index);
    if (isAtRest) setKeyOffset(keyOffset + index - previousIndex);
  }
  return keyOffset;
}

interface PageProps {
  pageIndex: number;
  currentIndex: number;
  position: SharedValue<number | null>;
  width: SharedValue<number>;
  children: ReactNode;
}

function Page({ pageIndex, currentIndex, position, width, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - (position.get() ?? currentIndex)) * width.get() }],
  }));
  return (
    <Animated.View
      aria-hidden={pageIndex !== currentIndex}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
