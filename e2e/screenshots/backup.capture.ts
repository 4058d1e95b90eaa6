import type { Page } from '@playwright/test';

import { dragByOffset, getButton, PREVIEW_TIME, test } from '../preview';
import { captureState, openOnDevice } from './capture';

const BACKUP_PATH = 'test/fixtures/backupSpecFieldsOnly.json';
const BACKUP_TIMES = ['2027-11-15T09:03:00Z', '2027-11-16T07:58:00Z', '2027-11-17T08:12:00Z'];

async function openBackupScreen(page: Page, options?: Parameters<typeof openOnDevice>[1]) {
  await openOnDevice(page, options);
  await getButton(page, 'Settings').click();
  await getButton(page, /Backup & Restore/).click();
}

async function createBackups(page: Page) {
  for (const [backupIndex, time] of BACKUP_TIMES.entries()) {
    await page.clock.setSystemTime(time);
    await getButton(page, 'Back up now').click();
    await getButton(page, 'Restore').nth(backupIndex).waitFor();
  }
  await page.clock.setSystemTime(PREVIEW_TIME);
  // Dismisses the toast.
  await page.clock.fastForward(10_000);
}

async function pickFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a file').click();
  await (await fileChooser).setFiles(path);
}

test('cloud backups', async ({ page }) => {
  await openBackupScreen(page);
  await captureState(page, 'backup/never-backed-up');
  await createBackups(page);
  await captureState(page, 'backup/list');
  await dragByOffset(page.getByText('Yesterday at 7:58 AM'), { x: -100 });
  await captureState(page, 'backup/swipe-open');
  await getButton(page, 'Delete').click();
  await captureState(page, 'backup/delete-confirmation');
  await getButton(page, 'Delete backup').click();
  await page.getByRole('radio', { name: 'Google Drive' }).click();
  await captureState(page, 'backup/other-target');
});

test('restore', async ({ page }) => {
  await openBackupScreen(page);
  await pickFile(page, 'package.json');
  await captureState(page, 'backup/unreadable-file');
  await getButton(page, 'Close').click();
  await pickFile(page, BACKUP_PATH);
  await captureState(page, 'backup/confirmation');
  await getButton(page, 'Replace my data').click();
  await captureState(page, 'backup/restored');
  await getButton(page, 'Done').click();
  await getButton(page, /^Undo restore/).click();
  await captureState(page, 'backup/undo-confirmation');
});

test('slow download', async ({ page }) => {
  await openBackupScreen(page);
  await createBackups(page);
  await page.route('**/dev-backups/**/*.json', () => {});
  await getButton(page, 'Restore').first().click();
  await captureState(page, 'backup/reading');
});

test('slow connection', async ({ page }) => {
  await openBackupScreen(page, { query: 'backupLatencyMs=600000' });
  await captureState(page, 'backup/loading');
  await getButton(page, 'Back up now').click();
  await captureState(page, 'backup/in-progress');
});

test('sign-in', async ({ page }) => {
  await openBackupScreen(page, {
    query: 'device=androidPhone&backupSignedOut&backupFailure=signIn',
  });
  await captureState(page, 'backup/signed-out');
  await getButton(page, 'Sign in').click();
  await captureState(page, 'backup/sign-in-failed');
});

for (const [failure, name] of [
  ['offline', 'offline'],
  ['quota', 'storage-full'],
]) {
  test(name, async ({ page }) => {
    await openBackupScreen(page, { query: `backupFailure=${failure}` });
    await getButton(page, 'Back up now').click();
    await captureState(page, `backup/${name}`);
  });
}

test('storage unreadable', async ({ page }) => {
  await openOnDevice(page, { query: 'storageFailure=read' });
  await captureState(page, 'app/storage-unreadable');
  await pickFile(page, BACKUP_PATH);
  await captureState(page, 'app/storage-unreadable-confirmation');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openBackupScreen(page, { device });
    await createBackups(page);
    await captureState(page, `backup/list-${device}`);
    await getButton(page, 'Restore').first().click();
    await getButton(page, 'Replace my data').waitFor();
    await captureState(page, `backup/confirmation-${device}`);
  });
}
