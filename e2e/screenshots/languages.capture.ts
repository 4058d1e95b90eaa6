import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { getTranslator } from '@/i18n/translator';
import { LANGUAGES, type Language } from '@/lib/settings/languages';

import { enterDigits, resumeAfterTimeout } from '../passcode';
import { dragByOffset, getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

const DEVICE_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  ko: 'ko-KR',
  ja: 'ja-JP',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  es: 'es-MX',
  fr: 'fr-FR',
  de: 'de-DE',
  it: 'it-IT',
  'pt-BR': 'pt-BR',
  ru: 'ru-RU',
  vi: 'vi-VN',
  th: 'th-TH',
  id: 'id-ID',
};

/** The accessible name of a row is its label followed by its value. */
function getRow(page: Page, label: string) {
  return getButton(page, new RegExp(`^${escapeRegExp(label)}`));
}

for (const language of LANGUAGES) {
  test.describe(`language=${language}`, () => {
    const t = getTranslator(language);
    const captureScreen = (page: Page, name: string) =>
      captureState(page, `languages/${language}/${name}`);

    test.use({ locale: DEVICE_LOCALES[language] });
    test.beforeEach(({ page }) => openOnDevice(page, { device: 'smallPhone' }));

    test('main screens', async ({ page }) => {
      await captureScreen(page, 'calendar');
      await getButton(page, t('calendar.addTasks')).click();
      await captureScreen(page, 'quick-entry');
      await getButton(page, t('common.done')).click();
      await getButton(page, t('calendar.showWeek')).click();
      await getRow(page, 'Dentist').click();
      await captureScreen(page, 'task');
      await getButton(page, t('common.close')).click();
      await dragByOffset(getRow(page, 'Dentist'), { x: -150 });
      await captureScreen(page, 'swipe-open');
      await getButton(page, t('calendar.settings')).click();
      await captureScreen(page, 'settings');
      await page.getByText(t('settings.privacyStatement')).scrollIntoViewIfNeeded();
      await captureScreen(page, 'settings-end');
      await getRow(page, t('settings.font.title')).click();
      await captureScreen(page, 'font');
    });

    test('secondary screens', async ({ page }) => {
      await getButton(page, t('calendar.dday')).click();
      await captureScreen(page, 'dday-list');
      await getRow(page, 'Together').click();
      await captureScreen(page, 'dday-detail');
      await getButton(page, t('common.back')).click();
      await getButton(page, t('common.back')).click();

      await getButton(page, t('calendar.showWeek')).click();
      await getRow(page, 'Dentist').click();
      await getRow(page, t('task.fields.repeat')).click();
      await captureScreen(page, 'repeat');
      await getRow(page, t('task.repeat.custom')).click();
      await captureScreen(page, 'custom-repeat');
      await getButton(page, t('common.done')).click();
      await getButton(page, t('common.close')).click();
      await captureScreen(page, 'discard-changes');
      await getButton(page, t('common.discard.confirm')).click();

      await getButton(page, t('calendar.settings')).click();
      await getRow(page, t('backup.title')).click();
      await getButton(page, t('backup.backUpNow')).click();
      await getButton(page, t('backup.list.restore')).waitFor();
      // Dismisses the toast.
      await page.clock.fastForward(10_000);
      await captureScreen(page, 'backup');
      await getButton(page, t('backup.list.restore')).click();
      await getButton(page, t('backup.restore.confirm')).waitFor();
      await captureScreen(page, 'restore');
      await getButton(page, t('common.cancel')).click();
      await getButton(page, t('common.back')).click();

      await getRow(page, t('passcode.title')).click();
      await getButton(page, t('passcode.set.title')).click();
      await captureScreen(page, 'set-passcode');
      await enterDigits(page, '12341234');
      await getButton(page, t('passcode.change.title')).waitFor();
      await captureScreen(page, 'passcode');
      await resumeAfterTimeout(page);
      await enterDigits(page, '1111');
      await captureScreen(page, 'lock');
      await getButton(page, t('passcode.forgot.title')).click();
      await captureScreen(page, 'forgot-passcode');
    });

    test('lists and widgets', async ({ page }) => {
      await getRow(page, t('calendar.moveUnfinished.button')).click();
      await captureScreen(page, 'move-sheet');
      await getButton(page.getByRole('dialog'), t('common.today')).click();
      await captureScreen(page, 'undo-toast');
      // Dismisses the toast.
      await page.clock.fastForward(10_000);
      await getButton(page, t('calendar.categories')).click();
      await captureScreen(page, 'categories');
      await getButton(page, t('common.back')).click();
      await getButton(page, t('calendar.search')).click();
      await captureScreen(page, 'search');
      await getButton(page, t('common.back')).click();
      await getButton(page, t('calendar.settings')).click();
      await getButton(page, t('settings.widgets')).click();
      await captureScreen(page, 'widgets');
    });
  });
}
