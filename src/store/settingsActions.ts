import { coversLanguage, getDefaultFontId, type FontId } from '@/lib/settings/fontCoverage';
import { resolveLanguage, type LanguageSetting } from '@/lib/settings/languages';

import type { AppContext } from './appContext';
import { updateSettings } from './dataActions';
import { requestNotificationPermission } from './notificationActions';

/** Also replaces a font that does not cover the new language with that language's default. */
export function setLanguage(app: AppContext, setting: LanguageSetting): void {
  const { data, deviceLocale } = app.store.getState();
  const language = resolveLanguage(setting, deviceLocale.languageTags);
  const { fontId } = data.settings;
  updateSettings(app, {
    language: setting,
    fontId: coversLanguage(fontId, language) ? fontId : getDefaultFontId(language),
  });
}

/** While the app follows the system, a new device language acts like a choice in Settings. */
export function applyDeviceLanguage(app: AppContext): void {
  const { data, deviceLocale } = app.store.getState();
  const deviceLanguage = resolveLanguage('system', deviceLocale.languageTags);
  if (deviceLanguage === data.settings.deviceLanguage) return;
  updateSettings(app, { deviceLanguage });
  if (data.settings.language === 'system') setLanguage(app, 'system');
}

/** Also turns handwriting on, because the choice would otherwise have no visible effect. */
export function setFont(app: AppContext, fontId: FontId): void {
  updateSettings(app, { fontId, handwritingOn: true });
}

/** Turning the badge on also requests notification permission, which setting a badge requires. */
export async function setBadgeOn(app: AppContext, badgeOn: boolean): Promise<void> {
  updateSettings(app, { badgeOn });
  if (badgeOn) await requestNotificationPermission(app);
}
