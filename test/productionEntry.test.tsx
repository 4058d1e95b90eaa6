import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState } from 'react-native';

const mockWriteWidgetSnapshot = jest.fn();

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    static reloadWidget = jest.fn();
    set = (_key: string, json: string) => mockWriteWidgetSnapshot(json);
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => {},
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./fakes/fakeExpoNotifications').fakeExpoNotifications,
);
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-splash-screen');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// As on a device, a module is missing on the platform that does not link it.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const localModules = jest.requireActual('react-native').Platform.select({
    ios: { ICloudDocuments: {} },
    android: {
      AppSwitcherPrivacy: { setPreviewHidden: async () => {} },
      GlanceWidgets: { writeSnapshot: async (json: string) => mockWriteWidgetSnapshot(json) },
      GoogleAccessToken: {},
    },
  });
  return {
    ...expo,
    requireNativeModule: (name: string) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const logError = jest.spyOn(console, 'error');

async function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await screen.findByTestId('month-grid');
}

async function readStoredText(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('\n');
}

beforeAll(() => {
  // The entry never stops its runtime, so a real timer would keep the process alive.
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00') });
  AppState.currentState = 'active';
  jest.requireActual('../index');
});

afterEach(() => expect(logError).not.toHaveBeenCalled());

it('refreshes the widgets in a background launch, with no view mounted', async () => {
  const [, runBackgroundTask] = jest.mocked(defineTask).mock.lastCall;

  expect(await runBackgroundTask(undefined)).toBe('success');
  expect(mockWriteWidgetSnapshot).toHaveBeenCalledWith(expect.stringContaining('2027-01-11'));
});

it('holds the splash screen, and hides it when the Calendar renders', async () => {
  await renderRootComponent();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('saves a task from Quick Entry to AsyncStorage', async () => {
  await renderRootComponent();

  fireEvent.press(screen.getByRole('button', { name: 'Add tasks' }));
  const field = await screen.findByTestId('quick-entry-input');
  await act(async () => fireEvent.changeText(field, 'Milk\n'));

  await waitFor(async () => expect(await readStoredText()).toContain('"Milk"'));
});
