import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getCategoryColors } from '@/theme/categoryColors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 24;
const HIDDEN_SCALE = 0.4;
const SPRING = { damping: 16, stiffness: 420, mass: 0.7 };
const FADE = { duration: 120, reduceMotion: ReduceMotion.Never };

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  /** The category's stored color; undefined for no category. */
  color: string | undefined;
  onToggle: () => void;
}

export function Checkbox({ label, isChecked, color, onToggle }: CheckboxProps) {
  const { marker } = getCategoryColors(color, useTheme().scheme);
  const [wasInitiallyChecked] = useState(isChecked);
  // An animated style in every row made selecting a day 1.5 times as slow, so it mounts on demand.
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && isChecked !== wasInitiallyChecked) setHasChanged(true);

  const fill = (
    <View style={[styles.circle, { backgroundColor: marker }]}>
      <Icon name="checkmark-sharp" size={16} color="onAccent" />
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.circle, styles.ring, { borderColor: marker }]} />
      {hasChanged ? (
        <FillTransition isVisible={isChecked}>{fill}</FillTransition>
      ) : (
        isChecked && fill
      )}
    </Touchable>
  );
}

/** Mounts in the state opposite to `isVisible`, so that its first change is animated too. */
function FillTransition({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const opacity = useSharedValue(isVisible ? 0 : 1);
  const scale = useSharedValue(isVisible ? HIDDEN_SCALE : 1);
  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, FADE));
    scale.set(withSpring(isVisible ? 1 : HIDDEN_SCALE, SPRING));
  }, [isVisible, opacity, scale]);

  return <Animated.View style={[styles.circle, style]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  target: { width: 50, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 2 },
});
