import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

test('first counter', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await getButton(page, 'D-Day').click();
  await captureState(page, 'dday/empty');
  await getButton(page, 'Add a counter').click();
  await captureState(page, 'dday/form');
  await getButton(page, /^Start date/).click();
  await getButton(page.getByRole('dialog'), /November 2, 2027/).click();
  await getButton(page, 'Save').click();
  await captureState(page, 'dday/empty-title');
});

test('list and details', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'D-Day').click();
  await captureState(page, 'dday/list');
  await getButton(page, /^Trip to Lisbon/).click();
  await captureState(page, 'dday/future-start');
  await getButton(page, 'Back').click();
  await getButton(page, /^Smoke-free/).click();
  await captureState(page, 'dday/past-day-1000');
  await getButton(page, 'Back').click();
  await getButton(page, /^Together/).click();
  await captureState(page, 'dday/detail');
  await getButton(page, 'Edit').click();
  await captureState(page, 'dday/edit');
});

for (const device of ['smallPhone', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await getButton(page, 'D-Day').click();
    await captureState(page, `dday/${device}-list`);
    await getButton(page, /^Smoke-free/).click();
    await captureState(page, `dday/${device}-detail`);
  });
}
