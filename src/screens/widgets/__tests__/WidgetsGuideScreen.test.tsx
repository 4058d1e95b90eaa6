import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { setPasscode } from '@/store/lock/passcodeActions';
import { setItemDone } from '@/store/taskActions';
import { buildTask } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import type { LaunchOptions } from '@test/launchRuntime';
import { PASSCODE } from '@test/passcode';
import { performAction, pressButton, renderApp } from '@test/renderApp';

const DATA = {
  tasks: [
    ...range(1, 9).map((taskNumber) => buildTask({ title: `Task ${taskNumber}` })),
    buildTask({ title: 'Payday', date: '2027-01-14' }),
    buildTask({ title: 'Concert', date: '2027-01-15' }),
  ],
};

async function openGuide(options: LaunchOptions) {
  const runtime = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/Widgets/);
  return runtime;
}

const getPreview = (kind: string) => within(screen.getByTestId(`widget-preview-${kind}`));

it('shows 3, 6 and 4 of eight tasks in the small, medium and large previews', async () => {
  await openGuide({ data: DATA });
  const rowCounts = ['small', 'medium', 'large'].map(
    (kind) => getPreview(kind).getAllByText(/^Task \d$/).length,
  );
  expect(rowCounts).toEqual([3, 6, 4]);
  expect(getPreview('medium').getByText('+2 more')).toBeOnTheScreen();
});

it('shows the next three days in the large preview', async () => {
  await openGuide({ data: DATA });
  expect(getPreview('large').getByText('Payday')).toBeOnTheScreen();
  expect(getPreview('large').queryByText('Concert')).toBeNull();
});

it('updates a preview when the last task is checked', async () => {
  const task = buildTask();
  const { app } = await openGuide({ data: { tasks: [task] } });
  await performAction(() => setItemDone(app, task, true));
  expect(getPreview('small').getByText('All done today')).toBeOnTheScreen();
});

it('hides the titles and gives the reason when a passcode is set', async () => {
  const { app } = await openGuide({ data: DATA });
  await performAction(() => setPasscode(app, PASSCODE));
  expect(getPreview('large').queryByText(/^Task \d$|Payday/)).toBeNull();
  expect(screen.getByText('Task titles are hidden')).toBeOnTheScreen();
});

it('shows the Lock Screen widget and its steps on an iPhone', async () => {
  await openGuide({ data: DATA });
  expect(getPreview('lockScreen').getByText('8 tasks left')).toBeOnTheScreen();
  expect(screen.getByText('Add to your Lock Screen')).toBeOnTheScreen();
});

it('shows the count widget and the launcher steps on an Android phone', async () => {
  const services = createFakeServices();
  services.device.type = 'androidPhone';
  await openGuide({ services, data: DATA });
  expect(getPreview('count').getByText('8')).toBeOnTheScreen();
  expect(screen.getByText('Tap Widgets and find Jotday.')).toBeOnTheScreen();
});
