import type { BiometricType } from '@/services/authenticator';

/** By default the device has a screen lock and no biometric, and every prompt succeeds. */
export function createFakeAuthenticator() {
  let biometricType: BiometricType | null = null;
  let hasScreenLock = true;
  let isPromptAccepted = true;
  return {
    getBiometricType: async () => biometricType,
    hasScreenLock: async () => hasScreenLock,
    authenticateWithBiometrics: jest.fn(async () => biometricType !== null && isPromptAccepted),
    authenticateDeviceOwner: jest.fn(async () => hasScreenLock && isPromptAccepted),
    setBiometricType(type: BiometricType | null) {
      biometricType = type;
    },
    setHasScreenLock(value: boolean) {
      hasScreenLock = value;
    },
    setPromptAccepted(value: boolean) {
      isPromptAccepted = value;
    },
  };
}
