import type { Page } from '@playwright/test';

import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

async function openSettings(page: Page, options?: Parameters<typeof openOnDevice>[1]) {
  await openOnDevice(page, options);
  await getButton(page, 'Settings').click();
}

test('root and its sheets', async ({ page }) => {
  await openSettings(page);
  await captureState(page, 'settings/root');
  await getButton(page, /^Week starts on/).click();
  await captureState(page, 'settings/week-start');
  await page.getByRole('radio', { name: 'Monday' }).click();
  await getButton(page, /^Theme/).click();
  await captureState(page, 'settings/theme');
  await page.getByRole('radio', { name: 'System' }).click();
  await getButton(page, 'Erase all data').click();
  await captureState(page, 'settings/erase-confirmation');
});

test('badge without permission', async ({ page }) => {
  await openSettings(page, { query: 'notificationPermission=denied' });
  await captureState(page, 'settings/badge-without-permission');
});

test('country', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /^Country/).click();
  await captureState(page, 'settings/country');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureState(page, 'settings/country-no-results');
  await page.getByRole('searchbox').fill('uni');
  await captureState(page, 'settings/country-search');
  await page.getByRole('searchbox').fill('ukr');
  await page.getByRole('radio', { name: 'Ukraine' }).click();
  await captureState(page, 'settings/country-without-holidays');
});

test('language and font', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /^Language/).click();
  await captureState(page, 'settings/language');
  await getButton(page, 'Back').click();
  await getButton(page, /^Font/).click();
  await captureState(page, 'settings/font');
  await page.getByRole('radio', { name: /^LXGW WenKai/ }).click();
  await captureState(page, 'settings/font-last');
});

test('fonts for another script', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  // Labels are now Korean: the first button is Back, and the Font row shows the font's name.
  await page.getByRole('button').first().click();
  await getButton(page, /Poor Story/).click();
  await captureState(page, 'settings/font-korean');
});

test('about', async ({ page }) => {
  await openSettings(page);
  await getButton(page, 'About').click();
  await captureState(page, 'settings/about');
  await getButton(page, /^lunar-typescript/).scrollIntoViewIfNeeded();
  await captureState(page, 'settings/about-data');
  await getButton(page, 'LXGW WenKai').click();
  await captureState(page, 'settings/license');
});

for (const device of ['smallPhone', 'tabletPortrait', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openSettings(page, { device });
    await captureState(page, `app/${device}-settings`);
    await getButton(page, /^Font/).click();
    await captureState(page, `app/${device}-font`);
  });
}
