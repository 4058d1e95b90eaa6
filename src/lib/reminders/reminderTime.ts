import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import { MS_PER_MINUTE, toLocalInstant, type ClockTime } from '@/lib/dates/wallClock';
import type { ReminderOffsetMin } from '@/lib/model/types';

/** The time that an all-day task's reminder offset counts back from. */
export const ALL_DAY_REMINDER_TIME: ClockTime = '09:00';
export const MINUTES_PER_DAY = 1440;

/**
 * Whole days of `offsetMin` keep the wall-clock time across a daylight-saving change; the remaining
 * minutes are elapsed time.
 */
export function getReminderInstant(
  date: IsoDate,
  time: ClockTime | null,
  offsetMin: ReminderOffsetMin,
): Date {
  const reminderDate = addDays(date, -Math.floor(offsetMin / MINUTES_PER_DAY));
  const instant = toLocalInstant(reminderDate, time ?? ALL_DAY_REMINDER_TIME);
  return new Date(instant.getTime() - (offsetMin % MINUTES_PER_DAY) * MS_PER_MINUTE);
}
