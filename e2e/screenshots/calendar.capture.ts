import { dragByOffset, getButton, getCheckbox, test } from '../preview';
import { captureState, openOnDevice } from './capture';

test('first run', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await captureState(page, 'calendar/first-run');
});

test('days', async ({ page }) => {
  await openOnDevice(page);
  await captureState(page, 'calendar/busy-day');
  await page.getByTestId('day-cell-2027-11-11').click();
  await captureState(page, 'calendar/empty-day-with-holiday');
  await page.getByTestId('day-cell-2027-11-15').click();
  await getCheckbox(page, 'Renew passport').click();
  await captureState(page, 'calendar/all-done');
});

test('months', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, 'November 2027').click();
  await captureState(page, 'calendar/month-picker');
  await getButton(page, '2027').click();
  await captureState(page, 'calendar/year-picker');
  await getButton(page, '2027').click();
  await getButton(page, 'December').click();
  await page.getByTestId('day-cell-2027-12-10').click();
  await captureState(page, 'calendar/milestone');
  await dragByOffset(page.getByTestId('month-grid'), { x: -150 });
  await captureState(page, 'calendar/six-week-month');
});

test('gestures', async ({ page }) => {
  await openOnDevice(page);
  await page.getByTestId('day-cell-2027-11-16').click();
  await getButton(page, 'Show one week').click();
  await captureState(page, 'calendar/week-mode');
  await dragByOffset(getButton(page, /^Book flights/), { x: -180 });
  await captureState(page, 'calendar/swipe-open');
  await getButton(page.getByTestId('checklist'), 'Today').click();
  await captureState(page, 'calendar/undo-toast');
});

test('reordering', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Dentist/).click({ delay: 800 });
  await captureState(page, 'calendar/reordering');
});

test('move sheet', async ({ page }) => {
  await openOnDevice(page);
  await getButton(page, /^Move unfinished/).click();
  await captureState(page, 'calendar/move-sheet');
});

test('200-character title', async ({ page }) => {
  await openOnDevice(page, { query: 'scenario=empty' });
  await getButton(page, 'Add tasks').click();
  await page.getByTestId('quick-entry-input').fill('Ask the landlord about the boiler. '.repeat(6));
  await getButton(page, 'Done').click();
  await captureState(page, 'calendar/long-title');
});

test('save failed', async ({ page }) => {
  await openOnDevice(page, { query: 'storageFailure=write' });
  await getCheckbox(page, 'Dentist').click();
  await captureState(page, 'calendar/save-failed');
});

for (const device of ['smallPhone', 'tabletPortrait', 'tabletLandscape'] as const) {
  test(device, async ({ page }) => {
    await openOnDevice(page, { device });
    await captureState(page, `app/${device}-calendar`);
    await getButton(page, 'Add tasks').click();
    await captureState(page, `app/${device}-quick-entry`);
  });
}
