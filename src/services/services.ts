import type { ComponentType } from 'react';

import type { BackupTarget } from '@/lib/settings/settings';

import type { AppSwitcherPrivacy } from './appSwitcherPrivacy';
import type { Authenticator } from './authenticator';
import type { BackupStore } from './backupStore';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Device } from './device';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Lifecycle } from './lifecycle';
import type { Notifier } from './notifier';
import type { SecureStorage } from './secureStorage';
import type { TimePickerProps } from './timePicker';
import type { WidgetPublisher } from './widgetPublisher';

/** Everything that touches the device. The entry point passes the implementations to `<App>`. */
export interface Services {
  appSwitcherPrivacy: AppSwitcherPrivacy;
  authenticator: Authenticator;
  /** The targets available on this platform. */
  backupStores: Partial<Record<BackupTarget, BackupStore>>;
  clock: Clock;
  cryptography: Cryptography;
  device: Device;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  notifier: Notifier;
  secureStorage: SecureStorage;
  TimePicker: ComponentType<TimePickerProps>;
  widgetPublisher: WidgetPublisher;
}
