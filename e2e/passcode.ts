import type { Page } from '@playwright/test';

import { getButton } from './preview';

export async function enterDigits(page: Page, digits: string) {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function openPasscodeOptions(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Passcode/).click();
}

export async function setPasscode(page: Page) {
  await openPasscodeOptions(page);
  await getButton(page, 'Set passcode').click();
  await enterDigits(page, '12341234');
  await getButton(page, 'Change passcode').waitFor();
}

export async function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function resumeAfterTimeout(page: Page) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(61_000);
  await setVisibility(page, 'visible');
}
