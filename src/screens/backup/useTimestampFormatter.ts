import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { Timestamp } from '@/lib/dates/wallClock';

import { formatTimestamp } from './backupText';

export function useTimestampFormatter(): (timestamp: Timestamp) => string {
  const localization = useLocalization();
  const today = useAppState((state) => state.today);
  return (timestamp) => formatTimestamp(localization, timestamp, today);
}
