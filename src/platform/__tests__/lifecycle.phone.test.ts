import { AppState, Linking } from 'react-native';

import { createLifecycle } from '../lifecycle';

const lifecycle = createLifecycle();

function mockLaunchUrl(url: string | null): Promise<string | null> {
  const launchUrl = Promise.resolve(url);
  jest.mocked(Linking.getInitialURL).mockReturnValue(launchUrl);
  return launchUrl;
}

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('maps the app state %s to %s', (appState, expectedStatus) => {
  AppState.currentState = appState;

  expect(lifecycle.getStatus()).toBe(expectedStatus);
});

it('reports the launch URL and then each later URL', async () => {
  const launchUrl = mockLaunchUrl('jotday://first');
  const listener = jest.fn();

  lifecycle.subscribeToUrls(listener);
  await launchUrl;
  const [, emitUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitUrlEvent({ url: 'jotday://second' });

  expect(listener.mock.calls).toEqual([['jotday://first'], ['jotday://second']]);
});

it('reports nothing after a launch without a URL', async () => {
  const launchUrl = mockLaunchUrl(null);
  const listener = jest.fn();

  lifecycle.subscribeToUrls(listener);
  await launchUrl;

  expect(listener).not.toHaveBeenCalled();
});

it('does not report the launch URL to a listener that unsubscribed', async () => {
  const launchUrl = mockLaunchUrl('jotday://first');
  const listener = jest.fn();

  const unsubscribe = lifecycle.subscribeToUrls(listener);
  unsubscribe();
  await launchUrl;

  expect(listener).not.toHaveBeenCalled();
});
