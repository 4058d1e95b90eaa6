import { AppState, Linking } from 'react-native';

import { createLifecycle } from '../lifecycle';

function subscribeWithLaunchUrl(launchUrl: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const lifecycle = createLifecycle();
  const listener = jest.fn();
  return { lifecycle, listener, unsubscribe: lifecycle.subscribeToUrls(listener) };
}

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('maps the app state %s to %s', (appState, expectedStatus) => {
  AppState.currentState = appState;

  expect(createLifecycle().getStatus()).toBe(expectedStatus);
});

it('reports the URL of a url event', () => {
  const { listener } = subscribeWithLaunchUrl(null);
  const [, emitUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;

  emitUrlEvent({ url: 'jotday://today' });

  expect(listener.mock.calls).toEqual([['jotday://today']]);
});

it('does not report the launch URL on the first mount', async () => {
  const { lifecycle, listener } = subscribeWithLaunchUrl('jotday://today');

  await lifecycle.handleRootMount();

  expect(listener).not.toHaveBeenCalled();
});

it('reports the URL of a new activity after a launch without one', async () => {
  const { lifecycle, listener } = subscribeWithLaunchUrl(null);
  await lifecycle.handleRootMount();

  jest.mocked(Linking.getInitialURL).mockResolvedValue('jotday://today');
  await lifecycle.handleRootMount();

  expect(listener.mock.calls).toEqual([['jotday://today']]);
});

it('does not report the launch URL to a listener that unsubscribed', async () => {
  const { lifecycle, listener, unsubscribe } = subscribeWithLaunchUrl('jotday://today');
  await lifecycle.handleRootMount();

  unsubscribe();
  await lifecycle.handleRootMount();

  expect(listener).not.toHaveBeenCalled();
});
