import type { DeviceLocale } from '@/lib/settings/settings';
import type { Device } from '@/services/device';

import { buildDeviceLocale } from '../builders';

export function createFakeDevice(localeOverrides?: Partial<DeviceLocale>) {
  let locale = buildDeviceLocale(localeOverrides);
  return {
    type: 'iphone' as Device['type'],
    getLocale: () => locale,
    openSystemSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    setLocale(changes: Partial<DeviceLocale>) {
      locale = { ...locale, ...changes };
    },
  };
}
