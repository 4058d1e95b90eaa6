import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { WIDGET_URL } from '@/lib/widgets/widgetUrl';
import { buildTask } from '@test/builders';
import type { FakeServices } from '@test/fakes/fakeServices';
import {
  createServicesWithPasscode,
  PASSCODE,
  resumeAfterMs,
  WRONG_PASSCODE,
} from '@test/passcode';
import { changeText, listRowTitles, performAction, pressButton, renderApp } from '@test/renderApp';
import { enterPasscode, renderLockedApp, renderUnlockedApp } from '@test/renderLockedApp';

const DATA = { tasks: [buildTask({ title: 'Dentist' })] };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function resumeAfterTimeout(services: FakeServices) {
  return performAction(() => resumeAfterMs(services, 61_000));
}

async function lockWithQuickEntryDraft(draft: string) {
  const runtime = await renderUnlockedApp(DATA);
  await pressButton('Add tasks');
  await changeText('New task', draft);
  await resumeAfterTimeout(runtime.services);
  return runtime;
}

async function eraseFromLockScreen() {
  await pressButton('Forgot passcode?');
  await pressButton('Erase all data');
}

describe('at launch', () => {
  it('mounts no content before the first unlock', async () => {
    await renderLockedApp(DATA);

    expect(screen.getByText('Enter passcode')).toBeVisible();
    expect(screen.queryByText('Dentist', INCLUDE_HIDDEN)).toBeNull();
  });

  it('mounts no content for a deep link', async () => {
    const { services } = await renderLockedApp(DATA);

    await performAction(() => services.lifecycle.openUrl(WIDGET_URL));

    expect(screen.queryByText('Dentist', INCLUDE_HIDDEN)).toBeNull();
  });

  it('keeps the storage error screen behind the lock', async () => {
    const { services } = await renderLockedApp(DATA);
    services.keyValueStore.failOperations('getValues');
    await renderApp({ services });
    expect(screen.queryByText('Try again', INCLUDE_HIDDEN)).toBeNull();

    await enterPasscode(PASSCODE);

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  it('offers a retry when secure storage is unreadable', async () => {
    const services = await createServicesWithPasscode();
    services.secureStorage.setFailingOperations(['getValue']);
    await renderApp({ services, data: DATA });
    services.secureStorage.setFailingOperations([]);

    await pressButton('Try again');

    expect(screen.getByText('Enter passcode')).toBeVisible();
  });
});

describe('on resume', () => {
  it('hides an open sheet from sight and from screen readers', async () => {
    await lockWithQuickEntryDraft('Buy a ring');

    expect(screen.queryByDisplayValue('Buy a ring')).toBeNull();
    expect(screen.getByTestId('lockable-content', INCLUDE_HIDDEN)).toHaveStyle({ opacity: 0 });
  });

  it('ignores a press on the content behind the lock', async () => {
    const { services } = await renderUnlockedApp(DATA);
    const checkbox = screen.getByRole('checkbox', { name: 'Dentist' });
    await resumeAfterTimeout(services);

    await performAction(() => fireEvent.press(checkbox));

    expect(checkbox).not.toBeChecked();
  });

  it('stays locked for a deep link', async () => {
    const { services } = await renderUnlockedApp(DATA);
    await resumeAfterTimeout(services);

    await performAction(() => services.lifecycle.openUrl(WIDGET_URL));

    expect(listRowTitles()).toEqual([]);
  });

  it('returns to the draft after the unlock', async () => {
    await lockWithQuickEntryDraft('Buy a ring');

    await enterPasscode(PASSCODE);

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Buy a ring');
  });

  it('dismisses the keyboard', async () => {
    const { services } = await renderUnlockedApp();
    await pressButton('Add tasks');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await resumeAfterTimeout(services);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('leaves the app on Android back, and keeps the sheet behind the lock open', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const { getState } = await lockWithQuickEntryDraft('Buy a ring');
    // Android calls the newest listener first, and stops when one returns true.
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await performAction(() => expect(handleBackPress()).toBe(true));

    expect(exitApp).toHaveBeenCalled();
    expect(getState().isQuickEntryOpen).toBe(true);
  });
});

describe('privacy cover', () => {
  it.each(['inactive', 'background'] as const)('hides the content while %s', async (status) => {
    const { services } = await renderUnlockedApp(DATA);

    await performAction(() => services.lifecycle.setStatus(status));

    expect(screen.getByTestId('privacy-cover')).toBeVisible();
    expect(listRowTitles()).toEqual([]);
  });

  it('is absent without a passcode', async () => {
    const { services } = await renderApp({ data: DATA });

    await performAction(() => services.lifecycle.setStatus('inactive'));

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });
});

describe('keypad', () => {
  it('reports a wrong passcode with a message and an error haptic', async () => {
    const { services } = await renderLockedApp();

    await enterPasscode(WRONG_PASSCODE);

    expect(screen.getByText('Wrong passcode. Try again.')).toBeVisible();
    expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('error');
  });

  it('deletes the last digit', async () => {
    await renderLockedApp(DATA);

    await enterPasscode('129');
    await pressButton('Delete');
    await enterPasscode('34');

    expect(listRowTitles()).toEqual(['Dentist']);
  });

  it('repeats a dismissed biometric prompt only when its key is pressed', async () => {
    const services = await createServicesWithPasscode();
    services.authenticator.setBiometricType('fingerprint');
    services.authenticator.authenticateWithBiometrics.mockResolvedValueOnce(false);
    await renderApp({ services, data: { ...DATA, settings: { biometricsOn: true } } });
    await performAction(() => services.lifecycle.setStatus('inactive'));
    await performAction(() => services.lifecycle.setStatus('active'));

    await pressButton('Unlock with Touch ID');

    expect(listRowTitles()).toEqual(['Dentist']);
  });
});

describe('Forgot passcode?', () => {
  it('opens an empty Calendar after confirmation', async () => {
    await renderLockedApp(DATA);

    await eraseFromLockScreen();

    expect(screen.getByRole('button', { name: 'Add tasks' })).toBeOnTheScreen();
    expect(listRowTitles()).toEqual([]);
  });

  it('discards a draft that was open behind the lock', async () => {
    await lockWithQuickEntryDraft('Buy a ring');

    await eraseFromLockScreen();

    expect(screen.queryByLabelText('New task', INCLUDE_HIDDEN)).toBeNull();
    expect(listRowTitles()).toEqual([]);
  });
});
