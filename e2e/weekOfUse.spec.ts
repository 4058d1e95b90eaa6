import { expect, type Page } from '@playwright/test';

import { enterDigits, setPasscode, setVisibility } from './passcode';
import { getButton, getCheckbox, openPreview, test } from './preview';

async function resumeOnDate(page: Page, date: string) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(`${date}T08:00:00Z`);
  await setVisibility(page, 'visible');
}

async function expectBadgeCount(page: Page, expectedCount: number) {
  await expect.poll(() => page.evaluate(() => window.getDevState().badgeCount)).toBe(expectedCount);
}

test('a week of use survives a backup, an erase and a restore', async ({ page }) => {
  const sheet = page.getByRole('dialog');

  await test.step('Monday: plan and check off', async () => {
    await openPreview(page, 'scenario=empty', '2027-11-15T08:00:00Z');
    await getButton(page, 'Add tasks').click();
    await page
      .getByTestId('quick-entry-input')
      .pressSequentially('Milk\nCall the bank\nPay rent\n');
    await getButton(sheet, 'Done').click();
    await getCheckbox(page, 'Milk').click();
    await expectBadgeCount(page, 2);
  });

  await test.step('Wednesday: move the unfinished tasks', async () => {
    await resumeOnDate(page, '2027-11-17');
    await expectBadgeCount(page, 0);
    await getButton(page, /^Move unfinished/).click();
    await getButton(sheet, 'Today').click();
    await expectBadgeCount(page, 2);
  });

  await test.step('Thursday: add a birthday and a counter', async () => {
    await resumeOnDate(page, '2027-11-18');
    await page.getByTestId('day-cell-2027-11-21').click();
    await getButton(page, 'Add tasks').click();
    await page.getByTestId('quick-entry-input').fill('Birthday');
    await getButton(sheet, 'Done').click();
    await getButton(page, 'Birthday').click();
    await getButton(page, /^Repeat/).click();
    await sheet.getByRole('radio', { name: 'Yearly' }).click();
    await getButton(page, 'Save').click();

    await getButton(page, 'D-Day').click();
    await getButton(page, 'Add a counter').click();
    await page.getByLabel('Title').fill('Running');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
  });

  await test.step('Friday: set a passcode, back up and change the language', async () => {
    await resumeOnDate(page, '2027-11-19');
    await setPasscode(page);
    await getButton(page, 'Back').click();
    await getButton(page, /^Backup/).click();
    await getButton(page, 'Back up now').click();
    await getButton(page, 'Restore').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, /^Language/).click();
    await page.getByRole('radio', { name: '한국어' }).click();
    await expect(page.getByRole('heading', { name: '언어' })).toBeVisible();
    await page.getByRole('radio', { name: 'English', exact: true }).click();
    await getButton(page, 'Back').click();
  });

  await test.step('Sunday: unlock, erase and restore', async () => {
    await resumeOnDate(page, '2027-11-21');
    await enterDigits(page, '1234');
    await getButton(page, 'Erase all data').click();
    await getButton(sheet, 'Erase all data').click();
    await expect(page.getByText('Nothing planned — tap + to add')).toBeVisible();

    await getButton(page, 'Settings').click();
    await getButton(page, /^Backup/).click();
    await getButton(page, 'Restore').first().click();
    await getButton(sheet, 'Replace my data').click();
    await getButton(sheet, 'Done').click();
    await page.reload();
  });

  await expect(getButton(page, 'Birthday, Repeats')).toBeVisible();
  await expect(getButton(page, /^Move unfinished/)).toContainText('2');
  await getButton(page, 'D-Day').click();
  await expect(getButton(page, /^Running, D\+4/)).toBeVisible();
});
