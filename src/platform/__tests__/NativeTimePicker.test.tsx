import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildTask } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { performAction, pressButton, renderApp } from '@test/renderApp';

import { NativeTimePicker } from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props: object) {
    return <View testID="native-picker" {...props} />;
  };
});

async function openTimePicker() {
  const services = { ...createFakeServices(), TimePicker: NativeTimePicker };
  await renderApp({ services, data: { tasks: [buildTask({ title: 'Dentist', time: '10:05' })] } });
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
