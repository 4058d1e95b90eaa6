import { expect } from '@playwright/test';

import { dragByOffset, getButton, getCheckbox, openPreview, test } from './preview';

test('typed, checked and moved tasks survive a reload', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await getButton(page, 'Add tasks').click();
  await page.getByTestId('quick-entry-input').pressSequentially('Milk\nEggs\nBread\n');
  await getButton(page, 'Done').click();
  await getCheckbox(page, 'Milk').click();
  await dragByOffset(getButton(page, 'Eggs'), { x: -180 });
  await getButton(page, 'Tomorrow').click();

  await page.reload();

  await expect(getCheckbox(page, 'Milk')).toBeChecked();
  await expect(getCheckbox(page, 'Bread')).not.toBeChecked();
  await expect(getCheckbox(page, 'Eggs')).toBeHidden();
  await page.getByTestId('day-cell-2027-11-18').click();
  await expect(getCheckbox(page, 'Eggs')).toBeVisible();
});

test('a horizontal swipe pages the month', async ({ page }) => {
  await openPreview(page);

  await dragByOffset(page.getByTestId('month-grid'), { x: -150 });

  await expect(page.getByTestId('day-cell-2027-11-17')).toHaveCount(0);
  await expect(page.getByTestId('day-cell-2027-12-04')).toBeInViewport({ ratio: 0.9 });
});

test('the adjacent month is mounted before a swipe', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByLabel(/December 4, 2027/)).toBeAttached();
  await expect(page.getByLabel(/December 4, 2027/)).not.toBeInViewport();
});

test('four swipes in a row page four months', async ({ page }) => {
  await openPreview(page);

  for (const month of ['December 2027', 'January 2028', 'February 2028', 'March 2028']) {
    await dragByOffset(page.getByTestId('month-grid'), { x: -250 });
    await getButton(page, month).waitFor();
  }

  await expect(page.getByTestId('day-cell-2028-03-04')).toBeInViewport({ ratio: 0.9 });
});

test('a short drag returns to the current month', async ({ page }) => {
  await openPreview(page);

  await dragByOffset(page.getByTestId('month-grid'), { x: -20 });

  await expect(page.getByTestId('day-cell-2027-11-07')).toBeInViewport({ ratio: 0.9 });
});

test('Today returns to the current month after a swipe', async ({ page }) => {
  await openPreview(page);
  await dragByOffset(page.getByTestId('month-grid'), { x: -150 });
  await expect(page.getByTestId('day-cell-2027-11-17')).toHaveCount(0);

  await getButton(page, 'Today').click();

  await expect(page.getByTestId('day-cell-2027-11-17')).toBeInViewport();
});

test('dragging the handle up collapses the grid to the selected week', async ({ page }) => {
  await openPreview(page);

  await dragByOffset(getButton(page, 'Show one week'), { y: -120 });

  await expect(page.getByTestId(/^day-cell-/)).toHaveCount(7);
  await expect(page.getByTestId('day-cell-2027-11-17')).toBeInViewport();
});

test('a horizontal swipe pages the week in week mode', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Show one week').click();
  await getButton(page, 'Show the whole month').waitFor();

  await dragByOffset(page.getByTestId('month-grid'), { x: 150 });

  await expect(page.getByTestId('day-cell-2027-11-17')).toHaveCount(0);
  await expect(page.getByTestId('day-cell-2027-11-07')).toBeInViewport({ ratio: 0.9 });
});

test('a long press and a drag reorder the tasks', async ({ page }) => {
  await openPreview(page);
  await getButton(page, /^Dentist/).click({ delay: 1000 });

  await dragByOffset(getButton(page, 'Reorder Dentist'), { y: -60 });
  await getButton(page, 'Done').click();

  await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName('Dentist');
});

test('swiping a second row closes the first', async ({ page }) => {
  await openPreview(page);
  await dragByOffset(getButton(page, /^Dentist/), { x: -180 });

  await dragByOffset(getButton(page, /^Oat milk/), { x: -180 });

  await expect(getCheckbox(page, 'Dentist')).toBeInViewport();
  await expect(getButton(page, 'Delete')).toHaveCount(1);
});

test('rotating a tablet to landscape puts the checklist right of the grid', async ({ page }) => {
  await page.setViewportSize({ width: 834, height: 1194 });
  await openPreview(page);

  await page.setViewportSize({ width: 1194, height: 834 });

  await expect(async () => {
    const gridBox = await page.getByTestId('month-grid').boundingBox();
    const checklistBox = await page.getByTestId('checklist').boundingBox();
    expect(checklistBox.x).toBeGreaterThanOrEqual(gridBox.x + gridBox.width);
  }).toPass({ timeout: 15_000 });
});

test.describe('on a day with 30 added tasks', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page);
    await getButton(page, 'Add tasks').click();
    await page.getByTestId('quick-entry-input').fill('Errand\n'.repeat(29));
    await page.getByTestId('quick-entry-input').fill('Zucchini');
    await getButton(page, 'Done').click();
  });

  test('closing Quick Entry scrolls to the newest task', async ({ page }) => {
    await expect(getCheckbox(page.getByTestId('checklist'), 'Zucchini')).toBeInViewport();
  });

  test('opening a search result scrolls to its task', async ({ page }) => {
    await page.reload();
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('zucc');

    await getButton(page, /^Zucchini/).click();

    await expect(getCheckbox(page.getByTestId('checklist'), 'Zucchini')).toBeInViewport();
  });
});
