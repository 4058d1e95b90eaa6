import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones and in a tablet's narrowest split view. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
