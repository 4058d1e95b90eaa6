import { screen } from '@testing-library/react-native';

import { buildTask } from '../builders';
import { pressControl, renderApp } from '../renderApp';

it('acceptance check 2: checking one of three tasks marks its row done and sets the badge to 2', async () => {
  const tasks = ['Milk', 'Eggs', 'Bread'].map((title) => buildTask({ title }));
  const { services } = await renderApp({ data: { tasks } });
  expect(services.notifier.badgeCount).toBe(3);

  await pressControl('checkbox', 'Eggs');

  expect(await screen.findByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  expect(services.notifier.badgeCount).toBe(2);
});
