import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

/** The `contentContainerStyle` padding of a scrollable view that reaches the bottom of a screen. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: bottom + SPACING.xl,
  };
}
