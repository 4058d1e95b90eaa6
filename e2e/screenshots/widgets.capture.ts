import type { Page } from '@playwright/test';

import { getButton, getCheckbox, test } from '../preview';
import { captureState, openOnDevice } from './capture';

async function openGuide(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Widgets/).click();
}

async function scrollToPreview(page: Page, kind: 'small' | 'large') {
  await page.getByTestId(`widget-preview-${kind}`).evaluate((element) => element.scrollIntoView());
}

test('iPhone', async ({ page }) => {
  await openOnDevice(page);
  await openGuide(page);
  await captureState(page, 'widgets/guide');
  await scrollToPreview(page, 'large');
  await captureState(page, 'widgets/guide-end');
});

test('Android', async ({ page }) => {
  await openOnDevice(page, { query: 'device=androidPhone&scenario=large&taskCount=5000' });
  await openGuide(page);
  await captureState(page, 'widgets/android');
  await scrollToPreview(page, 'large');
  await captureState(page, 'widgets/android-end');
});

test('nothing planned', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await openGuide(page);
  await scrollToPreview(page, 'small');
  await captureState(page, 'widgets/nothing-planned');
});

test('all done', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await getButton(page, 'Add tasks').click();
  await page.getByTestId('quick-entry-input').fill('Milk');
  await getButton(page, 'Done').click();
  await getCheckbox(page.getByTestId('checklist'), 'Milk').click();
  await openGuide(page);
  await scrollToPreview(page, 'small');
  await captureState(page, 'widgets/all-done');
});

test('titles hidden', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Passcode/).click();
  await getButton(page, 'Set passcode').click();
  for (const digit of '12341234') await getButton(page, digit).click();
  await getButton(page, 'Change passcode').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, /^Widgets/).click();
  // Expires the toast that confirms the passcode.
  await page.clock.fastForward(30_000);
  await captureState(page, 'widgets/titles-hidden');
  await scrollToPreview(page, 'small');
  await captureState(page, 'widgets/titles-hidden-previews');
});

for (const [device, query] of [
  ['smallPhone', 'device=iphone'],
  ['tabletPortrait', 'device=ipad'],
] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device, query });
    await openGuide(page);
    await scrollToPreview(page, 'small');
    await captureState(page, `widgets/${device}`);
  });
}
