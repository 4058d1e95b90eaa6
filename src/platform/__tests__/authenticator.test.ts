import * as LocalAuthentication from 'expo-local-authentication';

import { createAuthenticator } from '../authenticator';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1 },
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const library = jest.mocked(LocalAuthentication);
const authenticator = createAuthenticator();

beforeEach(() => jest.resetAllMocks());

it('reports no biometric type when a sensor has no enrollment', async () => {
  library.isEnrolledAsync.mockResolvedValue(false);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FINGERPRINT]);

  expect(await authenticator.getBiometricType()).toBeNull();
});

it.each([
  ['face', [AuthenticationType.FACIAL_RECOGNITION]],
  ['fingerprint', [AuthenticationType.FACIAL_RECOGNITION, AuthenticationType.FINGERPRINT]],
])('reports %s for the sensors %j', async (expectedType, sensors) => {
  library.isEnrolledAsync.mockResolvedValue(true);
  library.supportedAuthenticationTypesAsync.mockResolvedValue(sensors);

  expect(await authenticator.getBiometricType()).toBe(expectedType);
});

it('counts a device passcode without biometrics as a screen lock', async () => {
  library.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await authenticator.hasScreenLock()).toBe(true);
});

it('does not offer the device passcode in a biometric prompt', async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticateWithBiometrics('Unlock', 'Cancel')).toBe(true);
  expect(library.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, fallbackLabel: '' }),
  );
});

it('resolves with false when the user cancels', async () => {
  library.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await authenticator.authenticateDeviceOwner('Erase')).toBe(false);
});

it('resolves with false when the prompt cannot be shown', async () => {
  library.authenticateAsync.mockRejectedValue(new Error('The current activity is unavailable'));

  expect(await authenticator.authenticateDeviceOwner('Erase')).toBe(false);
});
