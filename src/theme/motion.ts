import { Easing, FadeIn, FadeOut, LinearTransition, ReduceMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from './metrics';

// Reduce Motion disables movement, so fades opt out of it.
export const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(TRANSITION_DURATION_MS).reduceMotion(ReduceMotion.Never);
export const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_DURATION_MS);

/** Finishes a swipe after its release. */
export const SETTLE_ANIMATION = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
