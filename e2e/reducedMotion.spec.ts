import { expect } from '@playwright/test';

import { dragByOffset, getButton, openPreview, test } from './preview';

// Reanimated logs the setting in a development build.
test.use({ contextOptions: { reducedMotion: 'reduce' }, expectedErrors: /Reduced motion setting/ });

test('a sheet opens and closes with Reduce Motion on', async ({ page }) => {
  await openPreview(page);

  await getButton(page, 'Add tasks').click();
  await expect(page.getByTestId('quick-entry-input')).toBeInViewport();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('quick-entry-input')).toHaveCount(0);
});

test('a swipe pages the month with Reduce Motion on', async ({ page }) => {
  await openPreview(page);

  await dragByOffset(page.getByTestId('month-grid'), { x: -150 });

  await expect(page.getByTestId('day-cell-2027-12-04')).toBeInViewport({ ratio: 0.9 });
});
