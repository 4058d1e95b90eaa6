import { uniqBy } from 'es-toolkit';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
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
/** Outlasts the opening of a sheet, so that mounting the adjacent pages drops none of its frames. */
const PRELOAD_DELAY_MS = 400;
const MAX_PAGE_COUNT = 3;

interface PagerProps {
  index: number;
  minIndex: number;
  maxIndex: number;
  onChange: (index: number) => void;
  renderPage: (index: number, isCurrent: boolean) => ReactNode;
}

/** A page that shares its key with a mounted page updates those views instead of creating its own. */
function getPageKey(pageIndex: number): number {
  return pageIndex % MAX_PAGE_COUNT;
}

/** Keeps the first page of each key. Ordered by key, so that React never moves a mounted page. */
function arrangePages(pageIndexes: number[]): number[] {
  return uniqBy(pageIndexes, getPageKey).sort(
    (first, second) => getPageKey(first) - getPageKey(second),
  );
}

function listPagesAround(pageIndex: number): number[] {
  return arrangePages([pageIndex - 1, pageIndex, pageIndex + 1]);
}

/**
 * Fills its parent with pages that follow a horizontal drag. It mounts the current page first and
 * the adjacent pages once it is at rest, so that a swipe shows them without a delay.
 */
export function Pager({ index, minIndex, maxIndex, onChange, renderPage }: PagerProps) {
  // Until the first layout, the window's width keeps the adjacent pages out of view.
  const width = useSharedValue(useWindowDimensions().width);
  const startPosition = useSharedValue(0);
  /** The fractional page index during a swipe; null at rest. */
  const position = useSharedValue<number | null>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const [mountedIndexes, setMountedIndexes] = useState([index]);

  if (!mountedIndexes.includes(index)) setMountedIndexes(arrangePages([index, ...mountedIndexes]));

  useEffect(() => {
    if (isSwiping) return;
    // Cleared only after React has committed the new `index`, so the old page never shows again.
    position.set(null);
    const preloadPages = () => startTransition(() => setMountedIndexes(listPagesAround(index)));
    const timeoutId = setTimeout(preloadPages, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isSwiping, index, position]);

  function handleSwipeStart(startIndex: number) {
    setIsSwiping(true);
    setMountedIndexes(listPagesAround(startIndex));
  }

  /** Limits a swipe to the pages that are mounted and exist. */
  function clampPosition(value: number): number {
    'worklet';
    const startIndex = Math.round(startPosition.get());
    return clamp(value, Math.max(minIndex, startIndex - 1), Math.min(maxIndex, startIndex + 1));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart(() => {
      startPosition.set(position.get() ?? index);
      scheduleOnRN(handleSwipeStart, Math.round(startPosition.get()));
    })
    .onUpdate(({ translationX }) => {
      position.set(clampPosition(startPosition.get() - translationX / width.get()));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / width.get();
      const step = Math.abs(distance) > PAGE_THRESHOLD ? Math.sign(distance) : 0;
      const targetIndex = clampPosition(Math.round(startPosition.get()) + step);
      if (targetIndex !== index) scheduleOnRN(onChange, targetIndex);
      // A flick can end before its first update.
      position.set(position.get() ?? startPosition.get());
      position.set(
        withTiming(targetIndex, SETTLE_ANIMATION, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  const pageIndexes = mountedIndexes.filter(
    (pageIndex) => pageIndex >= minIndex && pageIndex <= maxIndex,
  );

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        {pageIndexes.map((pageIndex) => (
          <Page
            key={getPageKey(pageIndex)}
            pageIndex={pageIndex}
            currentIndex={index}
            position={position}
            width={width}
          >
            {renderPage(pageIndex, pageIndex === index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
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
