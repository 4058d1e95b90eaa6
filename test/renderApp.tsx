import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import { launchRuntime, type LaunchedRuntime, type LaunchOptions } from './launchRuntime';

const PHONE_WINDOW = { width: 390, height: 844 };

configure({ asyncUtilTimeout: 10_000 });

let runtime: LaunchedRuntime | undefined;

afterEach(() => {
  runtime = undefined;
});

export function setWindowSize(size: { width: number; height: number }) {
  act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
}

/** Launches the whole app with fakes. To relaunch, call it again with the returned `services`. */
export async function renderApp(options?: LaunchOptions) {
  if (runtime) screen.unmount();
  setWindowSize(PHONE_WINDOW);
  runtime = await launchRuntime(options);
  render(<App services={runtime.app.services} />);
  await performAction(() => {});
  return runtime;
}

/** Runs `action`, then waits for the renders and subscriber passes that it causes. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await act(() => runtime.waitUntilIdle());
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the whole text of the field. */
export async function changeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}

/** Lists the titles of the reachable task rows: those of the open sheet, if there is one. */
export function listRowTitles(): string[] {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}
