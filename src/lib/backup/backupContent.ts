import { isEqual, omit, pick } from 'es-toolkit';

import type { AppData } from '@/lib/model/types';
import type { Settings } from '@/lib/settings/settings';

const DEVICE_SETTING_NAMES = [
  'lastBackupAt',
  'backupTarget',
  'autoBackupOn',
  'biometricsOn',
  'showTitlesWhenLocked',
  'deviceLanguage',
] as const;

/** The settings that a restore replaces. */
type PortableSettings = Omit<Settings, (typeof DEVICE_SETTING_NAMES)[number]>;

export function getPortableSettings(settings: Settings): PortableSettings {
  return omit(settings, DEVICE_SETTING_NAMES);
}

/** Returns `data` with the device-local fields of `deviceSettings`. */
export function applyDeviceSettings(data: AppData, deviceSettings: Settings): AppData {
  return { ...data, settings: { ...data.settings, ...pick(deviceSettings, DEVICE_SETTING_NAMES) } };
}

export function hasRecords({ tasks, series, categories, ddays }: AppData): boolean {
  return [Object.keys(tasks), series, categories, ddays].some((list) => list.length > 0);
}

/** Compares tasks, series, categories and counters by reference, in constant time. */
export function hasSameRecords(first: AppData, second: AppData): boolean {
  return (
    first.tasks === second.tasks &&
    first.series === second.series &&
    first.categories === second.categories &&
    first.ddays === second.ddays
  );
}

/** True when restoring a backup of either argument gives the same result. */
export function hasSameBackupContent(first: AppData, second: AppData): boolean {
  return (
    hasSameRecords(first, second) &&
    isEqual(getPortableSettings(first.settings), getPortableSettings(second.settings))
  );
}
