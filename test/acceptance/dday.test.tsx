import { screen } from '@testing-library/react-native';

import type { DDay } from '@/lib/model/types';

import { buildDDay } from '../builders';
import { changeText, pressButton, renderApp } from '../renderApp';

const smokeFree = buildDDay({ title: 'Smoke-free', startDate: '2025-01-01' });

async function openDDayList(ddays: DDay[]) {
  await renderApp({ data: { ddays } });
  await pressButton('D-Day');
}

async function openNewCounterForm() {
  await openDDayList([]);
  await pressButton('New counter');
}

async function openEditForm() {
  await openDDayList([smokeFree]);
  await pressButton(/^Smoke-free/);
  await pressButton('Edit');
}

it('acceptance check 8: the 100-day milestone of 2025-01-01 is 2025-04-10', async () => {
  await openDDayList([smokeFree]);
  await pressButton(/^Smoke-free/);
  expect(screen.getByLabelText(/^100 days/)).toHaveTextContent(/Thu, Apr 10, 2025/);
});

it('shows the empty state without counters', async () => {
  await openDDayList([]);
  expect(screen.getByText('Count days from a date')).toBeOnTheScreen();
});

it('shows a countdown and no milestone for a future start date', async () => {
  await openDDayList([buildDDay({ title: 'Trip', startDate: '2027-01-21' })]);
  expect(screen.getByRole('button', { name: 'Trip, D-10, Starts Jan 21, 2027' })).toBeOnTheScreen();
});

it('lists the next milestone first after day 1000', async () => {
  await openDDayList([buildDDay({ title: 'Together', startDate: '2024-01-01' })]);
  await pressButton(/^Together/);
  expect(screen.getAllByLabelText(/^\d+ days/)[0]).toHaveAccessibleName(
    '1200 days, Wed, Apr 14, 2027, next milestone',
  );
});

it('lists a counter that the form saved', async () => {
  await openNewCounterForm();
  await changeText('Title', 'New job');
  await pressButton(/^Start date/);
  await pressButton(/January 4, 2027/);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^New job/ })).toHaveAccessibleName(
    'New job, D+8, Since Jan 4, 2027, 100 days · Apr 13, in 92 days',
  );
});

it('rejects a counter without a title', async () => {
  await openNewCounterForm();
  await pressButton(/^Start date/);
  await pressButton(/January 4, 2027/);
  await pressButton('Save');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

it('keeps the typed title when the user declines to discard it', async () => {
  await openNewCounterForm();
  await changeText('Title', 'New job');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('New job');
});

it('shows an edited title on the detail screen', async () => {
  await openEditForm();
  await changeText('Title', 'No smoking');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'No smoking' })).toBeOnTheScreen();
});

it('returns to the list after a delete, even with unsaved changes', async () => {
  await openEditForm();
  await changeText('Title', 'No smoking');
  await pressButton('Delete counter');
  expect(screen.getByText('Count days from a date')).toBeOnTheScreen();
});
