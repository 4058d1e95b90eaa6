import { compact, upperFirst } from 'es-toolkit';

import type { Localization } from '@/i18n/localization';
import { getWeekday, listWeekDates, parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { CalendarSystem, Recurrence, RepeatRule } from '@/lib/model/types';
import { toLunarDate } from '@/lib/recurrence/lunarDate';
import type { WeekStart } from '@/lib/settings/settings';

const MIN_DAYS_PER_MONTH = 28;

/** Examples: `Every week`, `Every 2 weeks`. */
export function formatInterval({ t }: Localization, { rule, intervalCount }: Recurrence): string {
  return intervalCount === 1
    ? t(`task.repeat.every.${rule}`)
    : t(`task.repeat.everyCount.${rule}`, { count: intervalCount });
}

/** Names the day on which `rule` repeats `date`. Examples: `Wednesday`, `Nov 17`. */
export function formatRuleDay(localization: Localization, rule: RepeatRule, date: IsoDate): string {
  const { t, formatDate, formatNumber } = localization;
  const { day } = parseIsoDate(date);
  switch (rule) {
    case 'daily':
      return t('task.repeat.every.daily');
    case 'weekly':
      return upperFirst(formatDate(date, 'weekday'));
    case 'monthly':
      return day > MIN_DAYS_PER_MONTH
        ? t('task.repeat.clampedDayOfMonth', { day: formatNumber(day) })
        : t('task.repeat.dayOfMonth', { day: formatNumber(day) });
    case 'yearly':
      return formatDayOfYear(localization, 'gregorian', date);
  }
}

/** Examples: `Nov 17`, `Lunar month 10, day 20`. */
export function formatDayOfYear(
  { t, formatDate, formatNumber }: Localization,
  calendarSystem: CalendarSystem,
  date: IsoDate,
): string {
  if (calendarSystem === 'gregorian') {
    return date.endsWith('-02-29') ? t('task.repeat.leapDay') : formatDate(date, 'monthDay');
  }
  const { month, day, isLeapMonth } = toLunarDate(date, calendarSystem);
  const values = { month: formatNumber(month), day: formatNumber(day) };
  return t(isLeapMonth ? 'task.repeat.leapLunarDate' : 'task.repeat.lunarDate', values);
}

/** Lists what the interval does not say: the chosen weekdays, the lunar date and the end date. */
export function listRepeatDetails(
  localization: Localization,
  { weekdays, calendarSystem, until }: Recurrence,
  anchorDate: IsoDate,
  weekStart: WeekStart,
): string[] {
  const { t, formatDate } = localization;
  const weekdayNames = listWeekDates(anchorDate, weekStart)
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => formatDate(date, 'shortWeekday'));
  return compact([
    weekdayNames.join(t('task.repeat.weekdaySeparator')),
    calendarSystem !== 'gregorian' && formatDayOfYear(localization, calendarSystem, anchorDate),
    until && t('task.repeat.until', { date: formatDate(until, 'monthDayYear') }),
  ]);
}
