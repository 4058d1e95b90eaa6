import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getCategoryColors } from '@/theme/categoryColors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 24;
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
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FADE),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, SPRING) }],
  }));
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.circle, styles.ring, { borderColor: marker }]} />
      <Animated.View style={[styles.circle, { backgroundColor: marker }, fillStyle]}>
        <Icon name="checkmark-sharp" size={16} color="onAccent" />
      </Animated.View>
    </Touchable>
  );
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
