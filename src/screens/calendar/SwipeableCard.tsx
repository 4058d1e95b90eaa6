import { useImperativeHandle, type ReactNode, type RefObject } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/theme/metrics';
import { SETTLE_ANIMATION } from '@/theme/motion';

import { SWIPE_PANEL_WIDTH } from './SwipeActions';

const ACTIVATION_DISTANCE = 10;
/** A leftward drag of this length opens the card. */
const OPEN_THRESHOLD = 48;
/** A release continues at its velocity for this long when it is compared with the threshold. */
const PROJECTION_SECONDS = 0.05;

export type SwipeableCardRef = RefObject<{ closeCard: () => void } | null>;

interface SwipeableCardProps {
  ref: SwipeableCardRef;
  /** True from `onSwipeStart` until `onClosed`. A press then closes the card. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/**
 * Slides left to expose `SwipeActions`. Gesture Handler's `Swipeable` mounts two gestures, nine
 * shared values and seven animated views per row, which made selecting a day 1.5 times as slow.
 */
export function SwipeableCard({
  ref,
  isSwiped,
  onSwipeStart,
  onClosed,
  children,
}: SwipeableCardProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function animateToState(isOpen: boolean) {
    offset.set(
      withTiming(isOpen ? -SWIPE_PANEL_WIDTH : 0, SETTLE_ANIMATION, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onClosed);
      }),
    );
  }

  const closeCard = () => animateToState(false);
  useImperativeHandle(ref, () => ({ closeCard }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipeStart))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -SWIPE_PANEL_WIDTH, 0)))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      scheduleOnRN(
        animateToState,
        distance < 0 && Math.min(distance, offset.get()) < -OPEN_THRESHOLD,
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.card, offsetStyle]}>
        {children}
        {isSwiped && (
          <Pressable accessible={false} onPress={closeCard} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SPACING.lg } });
