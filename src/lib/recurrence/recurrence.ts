import { isEqual } from 'es-toolkit';

import { getWeekday, type IsoDate } from '@/lib/dates/isoDate';
import type { Recurrence, RepeatRule } from '@/lib/model/types';

export const MAX_INTERVAL_COUNT = 99;

export function createRecurrence(rule: RepeatRule, until: IsoDate | null = null): Recurrence {
  return { rule, intervalCount: 1, weekdays: [], calendarSystem: 'gregorian', until };
}

/** Returns the one spelling of a rule that starts on `startDate`, with unused fields at default. */
export function normalizeRecurrence(recurrence: Recurrence, startDate: IsoDate): Recurrence {
  const { rule, intervalCount, weekdays, calendarSystem, until } = recurrence;
  const hasChosenWeekdays =
    rule === 'weekly' && weekdays.some((weekday) => weekday !== getWeekday(startDate));
  return {
    rule,
    intervalCount,
    weekdays: hasChosenWeekdays ? [...weekdays].sort((first, second) => first - second) : [],
    calendarSystem: rule === 'yearly' ? calendarSystem : 'gregorian',
    until,
  };
}

/** Compares two normalized recurrences, ignoring `until`. */
export function hasSameRule(first: Recurrence, second: Recurrence): boolean {
  return isEqual({ ...first, until: null }, { ...second, until: null });
}

/** True for a normalized recurrence that `createRecurrence(rule)` alone describes. */
export function isBasicRecurrence(recurrence: Recurrence): boolean {
  return isEqual(recurrence, createRecurrence(recurrence.rule));
}
