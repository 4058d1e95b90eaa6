import { expect } from '@playwright/test';

import { getButton, openPreview, test } from './preview';

// Jest's act() batches the progress renders, so only a real event loop exercises them.
test('restores a backup of 20,000 tasks while it shows progress', async ({ page }) => {
  await openPreview(page, 'scenario=large&taskCount=20000');
  await getButton(page, 'Settings').click();
  await getButton(page, /Backup & Restore/).click();
  await getButton(page, 'Back up now').click();

  await getButton(page, 'Restore').click();
  await getButton(page, 'Replace my data').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /^Undo restore/)).toBeVisible();
});
