import { expect, type Locator } from '@playwright/test';

import { getButton, openPreview, test } from './preview';

test('a birthday in 1961 takes fewer than 15 taps', async ({ page }) => {
  let tapCount = 0;
  async function tapControl(control: Locator) {
    await control.click();
    tapCount += 1;
  }
  await openPreview(page, 'scenario=empty');
  const sheet = page.getByRole('dialog');

  await tapControl(getButton(page, 'Add tasks'));
  await page.getByTestId('quick-entry-input').fill('Mum’s birthday');
  await tapControl(getButton(sheet, 'Done'));
  await tapControl(getButton(page, 'Mum’s birthday'));
  await tapControl(getButton(page, /^Date/));
  await tapControl(getButton(sheet, 'November 2027'));
  await tapControl(getButton(sheet, '2027'));
  await getButton(sheet, '2026').waitFor();
  while (await getButton(sheet, '1961').isHidden())
    await tapControl(getButton(sheet, 'Earlier years'));
  await tapControl(getButton(sheet, '1961'));
  await tapControl(getButton(sheet, 'March'));
  await tapControl(getButton(sheet, /March 14, 1961/));
  await tapControl(getButton(page, 'Repeat every year'));
  await tapControl(getButton(page, 'Save'));

  await expect(page.getByRole('status')).toContainText('It next comes up on Tue, Mar 14, 2028.');
  expect(tapCount).toBeLessThan(15);
});

test('the time wheels set the time of a task', async ({ page }) => {
  await openPreview(page);
  await getButton(page, /^Dentist/).click();
  await getButton(page, /^Time/).click();

  await page.getByLabel('Hour').getByRole('radio', { name: '4' }).click();
  await page.getByRole('radio', { name: 'AM' }).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Time/)).toHaveText('4:30 AM');
});
