import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';

import { createAppSwitcherPrivacy } from './appSwitcherPrivacy';
import { createAuthenticator } from './authenticator';
import { createBackupStores } from './backupStores';
import { createCryptography } from './cryptography';
import { createDevice } from './device';
import { createFileTransfer } from './fileTransfer';
import { createHaptics } from './haptics';
import { createKeyValueStore } from './keyValueStore';
import { createLifecycle } from './lifecycle';
import { NativeTimePicker } from './NativeTimePicker';
import { createNotifier } from './notifications/notifier';
import { createSecureStorage } from './secureStorage';
import { createWidgetPublisher } from './widgetPublisher';

export function createPlatformServices() {
  const clock: Clock = { getNow: () => new Date() };
  return {
    appSwitcherPrivacy: createAppSwitcherPrivacy(),
    authenticator: createAuthenticator(),
    backupStores: createBackupStores(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    clock,
    cryptography: createCryptography(),
    device: createDevice(),
    fileTransfer: createFileTransfer(),
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(),
    lifecycle: createLifecycle(),
    notifier: createNotifier(clock),
    secureStorage: createSecureStorage(),
    TimePicker: NativeTimePicker,
    widgetPublisher: createWidgetPublisher(),
  } satisfies Services;
}
