import type { DeviceLocale } from '@/lib/settings/settings';

export type DeviceType = 'iphone' | 'ipad' | 'androidPhone' | 'androidTablet';

export function isAppleDevice(type: DeviceType): boolean {
  return type === 'iphone' || type === 'ipad';
}

export interface Device {
  readonly type: DeviceType;
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Applies the theme to the keyboard, native pickers and other system surfaces. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}
