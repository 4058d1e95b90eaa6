import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { DRAG_INDICATOR_HEIGHT } from '../DragIndicator';

/** Unlike `useKeyboardState`, returns 0 once the keyboard starts to hide, as the sheet starts to move. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Keeps a sheet between the status bar and the keyboard, and centers it on a tablet. */
export function useSheetBounds() {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return {
    topInset: insets.top,
    marginHorizontal: Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2),
    maxHeight: frame.height - insets.top - SPACING.sm - DRAG_INDICATOR_HEIGHT - keyboardHeight,
    paddingBottom: SPACING.md + (keyboardHeight > 0 ? 0 : insets.bottom),
  };
}
