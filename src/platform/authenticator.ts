import * as LocalAuthentication from 'expo-local-authentication';

import type { Authenticator } from '@/services/authenticator';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

async function showPrompt(options: LocalAuthentication.LocalAuthenticationOptions) {
  try {
    const result = await LocalAuthentication.authenticateAsync(options);
    return result.success;
  } catch {
    // Android rejects when it has no activity to show the prompt on.
    return false;
  }
}

export function createAuthenticator(): Authenticator {
  return {
    async getBiometricType() {
      if (!(await LocalAuthentication.isEnrolledAsync())) return null;
      // Android lists sensors, not enrollments. With both, a fingerprint is the more common one.
      const sensors = await LocalAuthentication.supportedAuthenticationTypesAsync();
      return sensors.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },

    async hasScreenLock() {
      return (await LocalAuthentication.getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    },

    authenticateWithBiometrics: (prompt, cancelLabel) =>
      showPrompt({
        promptMessage: prompt,
        cancelLabel,
        // The device's passcode must not open the app. The empty label hides its button on iOS.
        disableDeviceFallback: true,
        fallbackLabel: '',
        requireConfirmation: false,
      }),

    authenticateDeviceOwner: (prompt) => showPrompt({ promptMessage: prompt }),
  };
}
