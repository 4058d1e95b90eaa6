export type BiometricType = 'face' | 'fingerprint';

/** The authenticate operations resolve with false when the user cancels or fails. */
export interface Authenticator {
  /** Resolves with null when no biometric is enrolled. */
  getBiometricType(): Promise<BiometricType | null>;
  hasScreenLock(): Promise<boolean>;
  authenticateWithBiometrics(prompt: string, cancelLabel: string): Promise<boolean>;
  /** Accepts a biometric or the device's own passcode. */
  authenticateDeviceOwner(prompt: string): Promise<boolean>;
}
