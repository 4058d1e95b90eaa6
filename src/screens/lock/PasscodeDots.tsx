import { range } from 'es-toolkit';
import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useLocalization } from '@/hooks/useLocalization';
import { PASSCODE_LENGTH } from '@/lib/passcode/passcodeRecord';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const DOT_INDEXES = range(PASSCODE_LENGTH);
const SHAKE_OFFSETS = [-14, 12, -9, 6, -3, 0];
const SHAKE_STEP = { duration: 60 };
const FLASH_FADE = { duration: 400, easing: Easing.in(Easing.cubic) };

export interface PasscodeDotsHandle {
  /** Fills every dot and fades out, because a complete entry is cleared before it can render. */
  flashDots: () => void;
  shakeDots: () => void;
}

interface PasscodeDotsProps {
  ref: Ref<PasscodeDotsHandle>;
  enteredCount: number;
  hasError: boolean;
}

export function PasscodeDots({ ref, enteredCount, hasError }: PasscodeDotsProps) {
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();
  const shakeOffset = useSharedValue(0);
  const flashOpacity = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  function flashDots() {
    const steps = [withTiming(1, { duration: 0 }), withTiming(0, FLASH_FADE)];
    flashOpacity.set(withSequence(ReduceMotion.Never, ...steps));
  }

  function shakeDots() {
    shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, SHAKE_STEP))));
  }

  useImperativeHandle(ref, () => ({ flashDots, shakeDots }));

  const label = t('passcode.enteredDigits', {
    entered: formatNumber(enteredCount),
    total: formatNumber(PASSCODE_LENGTH),
  });
  const filledStyle = hasError ? styles.filledError : styles.filled;
  const emptyStyle = hasError ? styles.emptyError : styles.empty;
  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.row, shakeStyle]}>
      {DOT_INDEXES.map((index) => (
        <View key={index} style={[styles.dot, index < enteredCount ? filledStyle : emptyStyle]} />
      ))}
      <Animated.View style={[styles.row, styles.flash, flashStyle]}>
        {DOT_INDEXES.map((index) => (
          <View key={index} style={[styles.dot, filledStyle]} />
        ))}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 20 },
  flash: { position: 'absolute', inset: 0 },
  dot: { width: 14, height: 14, borderRadius: RADII.round },
  empty: { borderWidth: 1.5, borderColor: colors.secondaryText },
  emptyError: { borderWidth: 1.5, borderColor: colors.danger },
  filled: { backgroundColor: colors.accent },
  filledError: { backgroundColor: colors.danger },
}));
