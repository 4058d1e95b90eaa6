import { expect } from '@playwright/test';

import { dragByOffset, getButton, openPreview, test } from './preview';

const ROW_HEIGHT = 52;

test('dragging a category by its handle changes the order in the picker', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Categories').click();

  const handle = getButton(page, 'Reorder Family');
  // The list ignores a drag until it has measured its rows, and exposes no signal for that.
  await expect(async () => {
    await dragByOffset(handle, { y: -3 * ROW_HEIGHT });
    await expect(handle).toHaveAttribute('aria-valuetext', '1 of 5', { timeout: 2000 });
  }).toPass();

  await getButton(page, 'Back').click();
  await getButton(page, 'Add tasks').click();
  await getButton(page, /^Category:/).click();
  await expect(page.getByRole('radio')).toContainText([
    'None',
    'Family',
    'Work',
    'Home',
    'Health',
    'Study',
  ]);
});

test('creating a category in Quick Entry returns the focus to the draft', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await getButton(page, 'Add tasks').click();
  const draftField = page.getByTestId('quick-entry-input');
  await draftField.fill('Seeds');

  await getButton(page, /^Category:/).click();
  await getButton(page, 'New category').click();
  await page.getByLabel('Category name').fill('Garden');
  await page.keyboard.press('Enter');

  await expect(draftField).toBeFocused();
  await expect(draftField).toHaveValue('Seeds');
});
