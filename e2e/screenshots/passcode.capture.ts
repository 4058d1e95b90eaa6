import {
  enterDigits,
  openPasscodeOptions,
  resumeAfterTimeout,
  setPasscode,
  setVisibility,
} from '../passcode';
import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

test('setup', async ({ page }) => {
  await openOnDevice(page, { query: 'screenLock=face' });
  await openPasscodeOptions(page);
  await captureState(page, 'passcode/options-off');
  await getButton(page, 'Set passcode').click();
  await enterDigits(page, '12');
  await captureState(page, 'passcode/set');
  await enterDigits(page, '34');
  await captureState(page, 'passcode/confirm');
  await enterDigits(page, '1111');
  await captureState(page, 'passcode/mismatch');
  await enterDigits(page, '12341234');
  await captureState(page, 'passcode/options-on');
  await getButton(page, 'Change passcode').click();
  await captureState(page, 'passcode/change');
  await setVisibility(page, 'hidden');
  await captureState(page, 'passcode/app-switcher-cover');
});

test('lock', async ({ page }) => {
  await openOnDevice(page);
  await setPasscode(page);
  await resumeAfterTimeout(page);
  await enterDigits(page, '11');
  await captureState(page, 'passcode/lock');
  await enterDigits(page, '11');
  await captureState(page, 'passcode/wrong-code');
  await getButton(page, 'Forgot passcode?').click();
  await captureState(page, 'passcode/forgot');
});

test('lockout', async ({ page }) => {
  await openOnDevice(page);
  await setPasscode(page);
  await page.getByRole('switch', { name: 'Unlock with Touch ID' }).click();
  await getButton(page, 'Turn off passcode').click();
  await enterDigits(page, '1111'.repeat(5));
  await page.getByText('Too many attempts').waitFor();
  await page.reload();
  await getButton(page, 'Unlock with Touch ID').waitFor();
  await captureState(page, 'passcode/lockout-countdown');
});

test('failures', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('secure/passcode', '{'));
  await openOnDevice(page, { query: 'storageFailure=write' });
  await captureState(page, 'passcode/unreadable');
  await getButton(page, 'Forgot passcode?').click();
  await getButton(page, 'Erase all data').click();
  await captureState(page, 'passcode/erase-failed');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await setPasscode(page);
    await captureState(page, `passcode/${device}-options`);
    await getButton(page, 'Change passcode').click();
    await enterDigits(page, '1234');
    await captureState(page, `passcode/${device}-change`);
    await resumeAfterTimeout(page);
    await captureState(page, `passcode/${device}-lock`);
    await getButton(page, 'Forgot passcode?').click();
    await captureState(page, `passcode/${device}-forgot`);
  });
}
