import { memoize, once } from 'es-toolkit';

import { countDaysBetween, isSameYear, toUtcMs, type IsoDate } from '@/lib/dates/isoDate';
import { parseClockTime, type ClockTime } from '@/lib/dates/wallClock';
import { memoizeByReference } from '@/lib/memoizeByReference';
import { resolveLanguage, type Language, type LanguageSetting } from '@/lib/settings/languages';
import type { DeviceLocale } from '@/lib/settings/settings';

import { getTranslator, type Translator } from './translator';

const DATE_STYLES = {
  year: { year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Localization {
  language: Language;
  /** BCP 47 tag: the language, with the device's region for its date order. */
  localeTag: string;
  uses24HourClock: boolean | null;
  t: Translator;
  formatDate: (date: IsoDate, style: DateStyle) => string;
  /** Example: `Nov 17`. Includes the year when it is not that of `today`. */
  formatMonthDay: (date: IsoDate, today: IsoDate) => string;
  /** Example: `Wed, Nov 17`. Includes the year when it is not that of `today`. */
  formatShortDate: (date: IsoDate, today: IsoDate) => string;
  /** Returns `Yesterday`, `Today` or `Tomorrow`, or null for any other date. */
  getRelativeDayName: (date: IsoDate, today: IsoDate) => string | null;
  /** Returns the relative day name if `date` has one, otherwise the short date. */
  formatRelativeDate: (date: IsoDate, today: IsoDate) => string;
  formatTime: (time: ClockTime) => string;
  formatNumber: (value: number) => string;
}

function createLocalization(language: Language, deviceLocale: DeviceLocale): Localization {
  const { regionCode, uses24HourClock } = deviceLocale;
  const localeTag = regionCode && language !== 'pt-BR' ? `${language}-${regionCode}` : language;
  const t = getTranslator(language, localeTag);

  // Values carry no time zone, so they are encoded and formatted as UTC. The calendar is explicit
  // because Thai defaults to Buddhist years.
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(`${localeTag}-u-ca-gregory`, { ...options, timeZone: 'UTC' });
  const getDateFormat = memoize((style: DateStyle) => createFormat(DATE_STYLES[style]));
  const getTimeFormat = once(() => createFormat(getTimeOptions(uses24HourClock)));
  const getNumberFormat = once(() => new Intl.NumberFormat(localeTag));

  const formatDate: Localization['formatDate'] = (date, style) => {
    const text = getDateFormat(style).format(toUtcMs(date));
    // Intl abbreviates a Vietnamese month only when it is part of a date.
    return language === 'vi' && style === 'shortMonth' ? text.replace('Tháng', 'Thg') : text;
  };

  const formatShortDate: Localization['formatShortDate'] = (date, today) =>
    formatDate(date, isSameYear(date, today) ? 'weekdayMonthDay' : 'weekdayMonthDayYear');

  const getRelativeDayName: Localization['getRelativeDayName'] = (date, today) => {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 0) return t('common.today');
    return dayOffset === 1 ? t('common.tomorrow') : null;
  };

  return {
    language,
    localeTag,
    uses24HourClock,
    t,
    formatDate,
    formatMonthDay: (date, today) =>
      formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear'),
    formatShortDate,
    getRelativeDayName,
    formatRelativeDate: (date, today) =>
      getRelativeDayName(date, today) ?? formatShortDate(date, today),
    formatTime: memoize((time: ClockTime) => {
      const { hour, minute } = parseClockTime(time);
      return getTimeFormat().format(Date.UTC(2000, 0, 1, hour, minute));
    }),
    formatNumber: (value) => getNumberFormat().format(value),
  };
}

function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  if (uses24HourClock === null) return { hour: 'numeric', minute: '2-digit' };
  // `hour12: true` formats noon as 0:00 in a locale whose default is the 24-hour clock.
  return { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

const getLocalizationCache = memoizeByReference((deviceLocale: DeviceLocale) =>
  memoize((setting: LanguageSetting) =>
    createLocalization(resolveLanguage(setting, deviceLocale.languageTags), deviceLocale),
  ),
);

/** Returns the same object for the same arguments, so it is safe in a store selector. */
export function getLocalization(
  setting: LanguageSetting,
  deviceLocale: DeviceLocale,
): Localization {
  return getLocalizationCache(deviceLocale)(setting);
}
