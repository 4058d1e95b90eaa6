export interface SecureWriteOptions {
  /** Excludes the value from device backups and device-to-device transfers. */
  isDeviceOnly?: boolean;
}

/** The iOS Keychain or the Android Keystore. Every operation can reject. */
export interface SecureStorage {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string, options?: SecureWriteOptions): Promise<void>;
  removeValue(key: string): Promise<void>;
}
