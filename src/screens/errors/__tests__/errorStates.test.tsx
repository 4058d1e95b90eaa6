import { screen } from '@testing-library/react-native';

import { buildTask } from '@test/builders';
import { performAction, pressButton, pressControl, renderApp } from '@test/renderApp';

async function checkTaskWhileWritesFail() {
  const { services } = await renderApp({ data: { tasks: [buildTask({ title: 'Milk' })] } });
  services.keyValueStore.failOperations('setValues');
  await pressControl('checkbox', 'Milk');
  return services;
}

it('shows a banner and keeps the change when a save fails', async () => {
  await checkTaskWhileWritesFail();

  expect(screen.getByText('Changes aren’t saved yet')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

it('removes the banner when a retry succeeds', async () => {
  const services = await checkTaskWhileWritesFail();
  services.keyValueStore.clearFaults();

  await pressButton('Try again');

  expect(screen.queryByText('Changes aren’t saved yet')).toBeNull();
});

it('offers a restart after a render error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { app, services } = await renderApp();
  await performAction(() => app.store.setState({ selectedDate: 'not a date' }));

  await pressButton('Restart');

  expect(services.lifecycle.reloadApp).toHaveBeenCalledTimes(1);
  logError.mockRestore();
});
