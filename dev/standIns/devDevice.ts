import { noop } from 'es-toolkit';
import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/lib/dates/isoDate';
import type { Device, DeviceType } from '@/services/device';

/** Chromium numbers Monday as 1 and Sunday as 7. Firefox has no such method. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function createDevDevice(type: DeviceType): Device {
  return {
    type,
    getLocale() {
      const [{ uses24hourClock, timeZone }] = getCalendars();
      const locale: LocaleWithWeekInfo = new Intl.Locale(getLocales()[0].languageTag);
      return {
        languageTags: navigator.languages,
        regionCode: locale.region ?? null,
        firstWeekday: ((locale.getWeekInfo?.().firstDay ?? 0) % 7) as Weekday,
        uses24HourClock: uses24hourClock,
        timeZone,
      };
    },
    openSystemSettings: () => Promise.resolve(),
    setColorScheme: noop,
  };
}
