import { lockAsync } from 'expo-screen-orientation';
import { AppState, Dimensions, Platform, type AppStateStatus } from 'react-native';

import { startOrientationLock } from '../orientationLock';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { DEFAULT: 'default', PORTRAIT_UP: 'portraitUp' },
  lockAsync: jest.fn(),
}));

function setScreenSize(width: number, height: number): void {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
}

const addDimensionsListener = jest.spyOn(Dimensions, 'addEventListener');

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  setAppState('active');
  setScreenSize(390, 844);
});

afterEach(() => {
  for (const { value: subscription } of addDimensionsListener.mock.results) subscription.remove();
});

it.each([
  [599, 960, 'portraitUp'],
  [844, 390, 'portraitUp'],
  [600, 960, 'default'],
])('sets a screen of %d × %d dp to %s', (width, height, expectedLock) => {
  setScreenSize(width, height);

  startOrientationLock();

  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

it('waits for an activity after a background launch', () => {
  setAppState('background');

  startOrientationLock();
  expect(lockAsync).not.toHaveBeenCalled();

  setAppState('active');
  expect(lockAsync).toHaveBeenLastCalledWith('portraitUp');
});

it('removes the lock when a foldable opens', () => {
  startOrientationLock();

  setScreenSize(700, 840);

  expect(lockAsync).toHaveBeenLastCalledWith('default');
});

it('sets no lock on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  startOrientationLock();

  expect(lockAsync).not.toHaveBeenCalled();
});
