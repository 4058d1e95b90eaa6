import type { Page } from '@playwright/test';

import { getButton, getCheckbox, test } from '../preview';
import { captureState, openOnDevice } from './capture';

const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const getSheet = (page: Page) => page.getByRole('dialog');

test('pickers', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Dentist/).click();
  await captureState(page, 'task/timed');
  await getButton(page, /^Date/).click();
  await captureState(page, 'task/date-picker');
  await getButton(getSheet(page), 'Today').click();
  await getButton(page, /^Time/).click();
  await captureState(page, 'task/time-picker');
  await getButton(page, 'Done').click();
  await getButton(page, /^Reminder/).click();
  await captureState(page, 'task/reminder-picker');
  await getRadio(page, /^1 day before/).click();
  await captureState(page, 'task/reminder-in-the-past');
  await getButton(page, /^Category/).click();
  await captureState(page, 'task/category-picker');
});

test('repeats', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Oat milk/).click();
  await captureState(page, 'task/all-day');
  await getButton(page, /^Repeat/).click();
  await captureState(page, 'task/repeat-picker');
  await getButton(page, /^Custom/).click();
  await getRadio(page, /^Yearly$/).click();
  await getRadio(page, /^Korean/).click();
  await captureState(page, 'task/lunar-repeat');
  await getRadio(page, 'Weekly').click();
  await getButton(page, 'Repeat less often').click();
  await getCheckbox(page, 'Saturday').click();
  await getButton(page, /^End date/).click();
  await captureState(page, 'task/end-date-picker');
  await getButton(page, /November 30, 2027/).click();
  await captureState(page, 'task/custom-repeat');
  await getButton(page, 'Done').click();
  await captureState(page, 'task/repeating');
});

test('confirmations', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Morning run/).click();
  await page.getByLabel('Title').fill('');
  await captureState(page, 'task/empty-title');
  await page.getByLabel('Title').fill('Morning swim');
  await getButton(page, /^Date/).click();
  await getButton(page, /November 18, 2027/).click();
  await getButton(page, 'Save').click();
  await captureState(page, 'task/edit-scope');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete task').click();
  await captureState(page, 'task/delete-scope');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await captureState(page, 'task/discard-changes');
});

test('permission denied', async ({ page }) => {
  await openOnDevice(page, { query: 'notificationPermission=denied' });
  await getButton(page, /^Oat milk/).click();
  await getButton(page, /^Reminder/).click();
  await captureState(page, 'task/permission-denied');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await getButton(page, /^Dentist/).click();
    await getButton(page, /^Repeat/).click();
    await getButton(page, /^Custom/).click();
    await getButton(page, 'Repeat less often').click();
    await getCheckbox(page, 'Friday').click();
    await captureState(page, `task/${device}-custom-repeat`);
    await getButton(page, 'Done').click();
    await captureState(page, `task/${device}`);
  });
}

test('yearly suggestion', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Return library/).click();
  await page.getByLabel('Title').fill('Our wedding day');
  await getButton(page, /^Date/).click();
  await getButton(page, 'November 2027').click();
  await getButton(page, 'Previous year').click();
  await getButton(page, 'June').click();
  await getButton(page, /June 6, 2026/).click();
  await captureState(page, 'task/yearly-suggestion');
});
