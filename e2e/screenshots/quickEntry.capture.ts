import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

const GROCERIES = [
  'Apples',
  'Rice',
  'Coffee',
  'Lemons',
  'Butter',
  'Basil',
  'Tomatoes',
  'Olive oil',
];

test('empty day and paste', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await getButton(page, 'Add tasks').click();
  await captureState(page, 'quickEntry/empty-day');
  await page.getByTestId('quick-entry-input').fill('- Milk\n- Eggs\n- Bread');
  await captureState(page, 'quickEntry/after-paste');
});

test('long list and pickers', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'Add tasks').click();
  await page
    .getByTestId('quick-entry-input')
    .pressSequentially(`${GROCERIES.join('\n')}\nSourdough`);
  await captureState(page, 'quickEntry/long-list');
  await getButton(page, /^Date:/).click();
  await captureState(page, 'quickEntry/date-picker');
  await getButton(page, /^Category:/).click();
  await captureState(page, 'quickEntry/category-picker');
});
