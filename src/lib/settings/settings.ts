import type { Weekday } from '@/lib/dates/isoDate';
import type { Timestamp } from '@/lib/dates/wallClock';

import { getDefaultFontId, type FontId } from './fontCoverage';
import { resolveLanguage, type Language, type LanguageSetting } from './languages';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const BACKUP_TARGETS = ['icloud', 'gdrive'] as const;
export type BackupTarget = (typeof BACKUP_TARGETS)[number];

/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

/** The passcode hash and salt are not settings: they exist in secure storage only. */
export interface Settings {
  /** ISO 3166-1 alpha-2, or the empty string when no country is chosen. */
  readonly country: string;
  readonly holidaysOn: boolean;
  readonly fontId: FontId;
  readonly handwritingOn: boolean;
  readonly theme: ThemeSetting;
  readonly language: LanguageSetting;
  readonly weekStart: WeekStart;
  readonly badgeOn: boolean;
  // A restore keeps this device's values of the remaining fields.
  readonly lastBackupAt: Timestamp | null;
  readonly backupTarget: BackupTarget | null;
  readonly autoBackupOn: boolean;
  readonly biometricsOn: boolean;
  readonly showTitlesWhenLocked: boolean;
  /** As last seen. It is stored because iOS ends the app when the language changes. */
  readonly deviceLanguage: Language;
}

/** The regional preferences of the device. A field is null when the system does not report it. */
export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  readonly languageTags: readonly string[];
  readonly regionCode: string | null;
  readonly firstWeekday: Weekday | null;
  readonly uses24HourClock: boolean | null;
  readonly timeZone: string | null;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  const deviceLanguage = resolveLanguage('system', locale.languageTags);
  return {
    country: locale.regionCode ?? '',
    holidaysOn: true,
    fontId: getDefaultFontId(deviceLanguage),
    handwritingOn: true,
    theme: 'system',
    language: 'system',
    weekStart: locale.firstWeekday === 1 ? 1 : 0,
    badgeOn: true,
    lastBackupAt: null,
    backupTarget: null,
    autoBackupOn: false,
    biometricsOn: false,
    showTitlesWhenLocked: false,
    deviceLanguage,
  };
}
