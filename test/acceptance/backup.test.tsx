import { screen } from '@testing-library/react-native';

import { listAllTasks } from '@/lib/tasks/taskIndex';
import { buildBackupJson, buildTitledTasks } from '@test/backupHelpers';
import { openBackupScreen } from '@test/backupScreenHelpers';
import { buildCategory } from '@test/builders';
import { pressButton, renderApp } from '@test/renderApp';

it('acceptance check 10: a cloud backup restores every record after an erase, with the widget note', async () => {
  const tasks = buildTitledTasks('Milk', 'Eggs', 'Bread', 'Rice', 'Tea');
  const categories = [buildCategory({ name: 'Work' }), buildCategory({ name: 'Home' })];
  const { getState } = await renderApp({ data: { tasks, categories } });
  await openBackupScreen();
  await pressButton('Back up now');
  await pressButton('Back');
  await pressButton(/Erase all data/);
  await pressButton('Erase all data');
  expect(getState().data.tasks).toEqual({});

  await openBackupScreen();
  await pressButton('Restore');
  await pressButton('Replace my data');

  expect(listAllTasks(getState().data.tasks)).toEqual(tasks);
  expect(getState().data.categories).toEqual(categories);
  expect(screen.getByText('Add your widgets to the Home Screen again.')).toBeOnTheScreen();
});

it('acceptance check 11: a corrupted file shows an error and changes no data', async () => {
  const { services, getState } = await renderApp({ data: { tasks: buildTitledTasks('Milk') } });
  services.fileTransfer.setPickedFile((await buildBackupJson({})).slice(0, 100));
  await openBackupScreen();
  const expectedData = getState().data;
  const expectedValues = new Map(services.keyValueStore.values);

  await pressButton(/Restore from a file/);

  expect(screen.getByText("This backup can't be read")).toBeOnTheScreen();
  expect(screen.getByText('The file is damaged. Try another backup.')).toBeOnTheScreen();
  expect(getState().data).toBe(expectedData);
  expect(services.keyValueStore.values).toEqual(expectedValues);
});
