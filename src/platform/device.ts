import { deviceType, DeviceType as FormFactor } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import type { Weekday } from '@/lib/dates/isoDate';
import type { DeviceLocale } from '@/lib/settings/settings';
import type { Device, DeviceType } from '@/services/device';

// Excludes the regions that are not countries, such as 419 (Latin America).
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

function getDeviceType(): DeviceType {
  const isTablet = deviceType === FormFactor.TABLET;
  if (Platform.OS === 'ios') return isTablet ? 'ipad' : 'iphone';
  return isTablet ? 'androidTablet' : 'androidPhone';
}

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode }] = locales;
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: regionCode && COUNTRY_CODE_PATTERN.test(regionCode) ? regionCode : null,
    // expo-localization numbers Sunday as 1; `Weekday` numbers it as 0.
    firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : null,
    uses24HourClock: uses24hourClock,
    timeZone,
  };
}

export function createDevice(): Device {
  return {
    type: getDeviceType(),
    getLocale,
    openSystemSettings: () => Linking.openSettings(),
    setColorScheme(scheme) {
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
    },
  };
}
