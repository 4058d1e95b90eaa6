import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones and in a tablet's narrowest split view. */
export function useIsNarrowWindow(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
