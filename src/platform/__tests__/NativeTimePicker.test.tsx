import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildTask } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { createServicesWithPasscode, PASSCODE, resumeAfterMs } from '@test/passcode';
import { performAction, pressButton, renderApp } from '@test/renderApp';
import { enterPasscode } from '@test/renderLockedApp';

import { NativeTimePicker } from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props: object) {
    return <View testID="native-picker" {...props} />;
  };
});

async function openTimePicker(fakeServices = createFakeServices()) {
  const { getState } = await renderApp({
    services: { ...fakeServices, TimePicker: NativeTimePicker },
    data: { tasks: [buildTask({ title: 'Dentist', time: '10:05' })] },
  });
  if (getState().lock.isLocked) await enterPasscode(PASSCODE);
  await pressButton(/^Dentist/);
  await pressButton(/^Time/);
  return screen.getByTestId('native-picker');
}

it('starts on the time of the task', async () => {
  const picker = await openTimePicker();

  expect(picker.props.value.toTimeString()).toMatch(/^10:05/);
});

it('sets the chosen time and closes', async () => {
  const picker = await openTimePicker();

  await performAction(() => fireEvent(picker, 'valueChange', {}, new Date('2025-01-15T18:45')));
  // Android's dialog has its own confirm button.
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Time, 6:45 PM' })).toBeOnTheScreen();
  expect(screen.queryByTestId('native-picker')).toBeNull();
});

// The iOS wheel is a view behind the lock screen.
if (Platform.OS === 'android') {
  describe('when the app locks', () => {
    async function lockWithOpenDialog() {
      const services = await createServicesWithPasscode();
      const { onValueChange } = (await openTimePicker(services)).props;
      await performAction(() => resumeAfterMs(services, 61_000));
      return onValueChange;
    }

    it('unmounts the dialog', async () => {
      await lockWithOpenDialog();

      expect(screen.queryByTestId('native-picker', { includeHiddenElements: true })).toBeNull();
    });

    it('ignores a time that the dialog delivers afterwards', async () => {
      const onValueChange = await lockWithOpenDialog();

      await performAction(() => onValueChange({}, new Date('2025-01-15T18:45')));
      await enterPasscode(PASSCODE);

      expect(screen.getByRole('button', { name: 'Time, 10:05 AM' })).toBeOnTheScreen();
    });
  });
}
