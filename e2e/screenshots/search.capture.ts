import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

test('phone', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'Search').click();
  await captureState(page, 'search/before-typing');
  await page.getByRole('searchbox').fill('book');
  await captureState(page, 'search/results');
  await page.getByRole('searchbox').fill('piano');
  await captureState(page, 'search/no-results');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('budget');
    await captureState(page, `search/${device}-results`);
  });
}
