import type { IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate, toClockTime, type ClockTime } from '@/lib/dates/wallClock';

const DEFAULT_TIME: ClockTime = '09:00';
const LAST_HOUR = 23;

/** The initial time of a task that stops being all-day. On today, it is the next full hour. */
export function suggestTime(date: IsoDate, now: Date): ClockTime {
  if (date !== getLocalDate(now)) return DEFAULT_TIME;
  const hour = now.getHours();
  return hour < LAST_HOUR ? toClockTime(hour + 1, 0) : toClockTime(LAST_HOUR, 59);
}
