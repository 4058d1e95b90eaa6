import { launchRuntime } from '@test/launchRuntime';

import { showPage } from '../calendarActions';

it('shows the selected date when the page contains it', async () => {
  const { app, getState } = await launchRuntime();

  showPage(app, 'month', '2027-01-01');

  expect(getState().visibleDate).toBe('2027-01-11');
});

it('assigns a week to the month that holds most of its days', async () => {
  const { app, getState } = await launchRuntime();

  showPage(app, 'week', '2027-01-31');

  expect(getState().visibleDate).toBe('2027-02-03');
});
