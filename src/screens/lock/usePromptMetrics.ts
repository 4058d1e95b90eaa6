import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const REGULAR_METRICS = {
  logoSize: 64,
  headerGap: 20,
  keySize: 76,
  keyRowGap: 16,
  keyColumnGap: 26,
  footerGap: 44,
};

const COMPACT_METRICS: typeof REGULAR_METRICS = {
  logoSize: 48,
  headerGap: 14,
  keySize: 64,
  keyRowGap: 10,
  keyColumnGap: 22,
  footerGap: 12,
};

/** The safe-area height that the lock screen needs with `REGULAR_METRICS`. */
const MIN_REGULAR_HEIGHT = 645;

export function usePromptMetrics() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom >= MIN_REGULAR_HEIGHT ? REGULAR_METRICS : COMPACT_METRICS;
}
