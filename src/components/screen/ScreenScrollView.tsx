import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/hooks/useContentPadding';
import { SPACING } from '@/theme/metrics';

/** Spaces its children, and keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ ...padding, gap: SPACING.lg }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
