import { useAppState } from '@/hooks/useApp';
import type { DDay } from '@/lib/model/types';

export function useDDay(ddayId: string | undefined): DDay | undefined {
  return useAppState((state) => state.data.ddays.find((dday) => dday.id === ddayId));
}
