import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLocalization } from '@/hooks/useLocalization';

interface SheetBackdropProps {
  /** -1 when the sheet is hidden and 0 when it is open. */
  sheetIndex: SharedValue<number>;
  onPress: () => void;
}

/** The library's backdrop closes the sheet itself, which would bypass a discard confirmation. */
export function SheetBackdrop({ sheetIndex, onPress }: SheetBackdropProps) {
  const { t } = useLocalization();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(sheetIndex.get(), [-1, 0], [0, 0.5], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#000000' },
});
