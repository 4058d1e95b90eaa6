import { setItemAsync } from 'expo-secure-store';

import { createSecureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('writes a value that is readable while the device is locked', async () => {
  await createSecureStorage().setValue('key', 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('excludes a device-only value from device transfers', async () => {
  await createSecureStorage().setValue('key', 'value', { isDeviceOnly: true });

  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
