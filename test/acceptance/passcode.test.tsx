import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTask } from '../builders';
import { createServicesWithPasscode } from '../passcode';
import { listRowTitles, performAction, pressButton, renderApp } from '../renderApp';
import { enterPasscode, renderLockedApp, renderUnlockedApp } from '../renderLockedApp';

const DATA = { tasks: [buildTask({ title: 'Dentist' })] };

async function openPasscodeOptions() {
  await pressButton('Settings');
  await pressButton(/^Passcode/);
}

async function turnSwitchOn(label: string) {
  await performAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', true));
}

async function eraseFromSettings() {
  await pressButton('Settings');
  await pressButton('Erase all data');
  await screen.findByText('Erase all data?');
  await pressButton('Erase all data');
}

it('acceptance check 9: five wrong passcodes block input for 30 s, then 1234 opens Calendar', async () => {
  const { services } = await renderLockedApp(DATA);

  await enterPasscode('1111'.repeat(5));

  expect(screen.getByText('Too many attempts. Try again in 30 seconds.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  services.clock.advanceByMs(30_000);
  await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
  await enterPasscode('1234');

  expect(listRowTitles()).toEqual(['Dentist']);
});

describe('passcode options', () => {
  it('locks the next launch after the passcode is entered twice', async () => {
    const { services } = await renderApp();
    await openPasscodeOptions();
    await pressButton('Set passcode');

    await enterPasscode('2580');
    await enterPasscode('2580');
    await renderApp({ services });

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  it('starts again when the confirmation differs', async () => {
    const { getState } = await renderApp();
    await openPasscodeOptions();
    await pressButton('Set passcode');

    await enterPasscode('2580');
    await enterPasscode('2581');

    expect(screen.getByText('The passcodes didn’t match. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a new passcode')).toBeOnTheScreen();
    expect(getState().lock.passcodeStatus).toBe('off');
  });

  it('changes the passcode after the current one is entered', async () => {
    const { services } = await renderUnlockedApp(DATA);
    await openPasscodeOptions();
    await pressButton('Change passcode');

    for (const passcode of ['1234', '2580', '2580']) await enterPasscode(passcode);
    await renderApp({ services });
    await enterPasscode('2580');

    expect(listRowTitles()).toEqual(['Dentist']);
  });

  it('does not ask for a new passcode when the current one is wrong', async () => {
    await renderUnlockedApp();
    await openPasscodeOptions();
    await pressButton('Change passcode');

    await enterPasscode('1111');

    expect(screen.getByText('Enter your current passcode')).toBeOnTheScreen();
  });

  it('turns the passcode off after the current one is entered', async () => {
    await renderUnlockedApp();
    await openPasscodeOptions();
    await pressButton('Turn off passcode');

    await enterPasscode('1234');

    expect(screen.getByRole('button', { name: 'Set passcode' })).toBeOnTheScreen();
  });

  it('unlocks the next launch with Face ID once that is turned on', async () => {
    const services = await createServicesWithPasscode();
    services.authenticator.setBiometricType('face');
    await renderApp({ services, data: DATA });
    await enterPasscode('1234');
    await openPasscodeOptions();

    await turnSwitchOn('Unlock with Face ID');
    await renderApp({ services });

    expect(listRowTitles()).toEqual(['Dentist']);
  });

  it('publishes titles to the widgets only after "Show titles" is turned on', async () => {
    const { services } = await renderUnlockedApp(DATA);
    await openPasscodeOptions();
    expect(JSON.stringify(services.widgetPublisher.snapshot)).not.toContain('Dentist');

    await turnSwitchOn('Show titles');

    expect(JSON.stringify(services.widgetPublisher.snapshot)).toContain('Dentist');
  });
});

describe('Erase all data', () => {
  it('returns to an empty Calendar', async () => {
    await renderApp({ data: DATA });

    await eraseFromSettings();

    expect(screen.getByRole('button', { name: 'Add tasks' })).toBeOnTheScreen();
    expect(listRowTitles()).toEqual([]);
  });

  it('reports a failure in the sheet', async () => {
    const { services } = await renderApp({ data: DATA });
    services.keyValueStore.failOperations('setValues');

    await eraseFromSettings();

    expect(screen.getByText('Erasing didn’t finish')).toBeOnTheScreen();
  });

  it.each([
    { lastBackupAt: null, expected: 'No cloud backup from this device' },
    { lastBackupAt: '2027-01-08T12:00:00.000Z', expected: 'Last cloud backup: Fri, Jan 8' },
  ])('shows "$expected" before erasing', async ({ lastBackupAt, expected }) => {
    await renderApp({ data: { settings: { lastBackupAt } } });

    await pressButton('Settings');
    await pressButton('Erase all data');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
