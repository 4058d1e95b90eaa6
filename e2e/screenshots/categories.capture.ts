import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

test('first category', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await getButton(page, 'Categories').click();
  await captureState(page, 'categories/empty');
  await getButton(page, 'Add a category').click();
  await captureState(page, 'categories/new');
});

test('list and editor', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'Categories').click();
  await captureState(page, 'categories/list');
  await getButton(page, /^Home/).click();
  await captureState(page, 'categories/editor');
  await getButton(page, 'Delete category').click();
  await captureState(page, 'categories/delete-confirmation');
  await getButton(page, 'Cancel').click();
  await page.getByRole('textbox', { name: 'Category name' }).fill('work');
  await captureState(page, 'categories/duplicate-name');
});

test('limit reached', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=large&taskCount=500&categoryCount=200' });
  await getButton(page, 'Categories').click();
  await getButton(page, 'New category').click();
  await captureState(page, 'categories/limit-reached');
});

test('picker', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'Add tasks').click();
  await getButton(page, /^Category:/).click();
  await getButton(page, 'New category').click();
  await page.getByLabel('Category name').fill('Home');
  await captureState(page, 'categories/picker-duplicate-name');
  await page.getByLabel('Category name').fill('Gar');
  await getButton(page, 'Done').click();
  await getButton(page, /^Dentist/).click();
  await getButton(page, /^Category/).click();
  await captureState(page, 'categories/picker-kept-name');
  await page.getByLabel('Category name').clear();
  await page.getByRole('radio', { name: 'None' }).click();
  await getButton(page, /^Category/).click();
  await captureState(page, 'categories/picker-sheet');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await getButton(page, 'Categories').click();
    await getButton(page, /^Home/).click();
    await captureState(page, `categories/${device}-editor`);
  });
}
