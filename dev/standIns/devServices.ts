import { noop } from 'es-toolkit';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Authenticator } from '@/services/authenticator';
import { isAppleDevice } from '@/services/device';
import type { Services } from '@/services/services';
import { createFakeWidgetPublisher } from '@test/fakes/fakeWidgetPublisher';

import { previewOptions } from '../previewOptions';
import { createDevBackupStore } from './devBackupStore';
import { createDevDevice } from './devDevice';
import { createDevFileTransfer } from './devFileTransfer';
import { createDevLifecycle } from './devLifecycle';
import { createDevNotifier } from './devNotifier';
import {
  createDevKeyValueStore,
  createDevSecureStorage,
  createLocalStorageMap,
  createOffHeapMap,
} from './devStorage';
import { DevTimePicker } from './DevTimePicker';

/** Every prompt succeeds at once. */
function createDevAuthenticator(screenLock: typeof previewOptions.screenLock): Authenticator {
  const biometricType = screenLock === 'face' || screenLock === 'fingerprint' ? screenLock : null;
  return {
    getBiometricType: () => Promise.resolve(biometricType),
    hasScreenLock: () => Promise.resolve(screenLock !== 'none'),
    authenticateWithBiometrics: () => Promise.resolve(true),
    authenticateDeviceOwner: () => Promise.resolve(true),
  };
}

function FailingComponent(): never {
  throw new Error('Simulated failure: renderFailure');
}

export function createDevServices() {
  const { scenario, device, backup, notificationPermission, screenLock } = previewOptions;
  const clock = { getNow: () => new Date(previewOptions.now ?? Date.now()) };
  // The large scenario exceeds the quota of localStorage.
  const createMap = (prefix: string) =>
    scenario === 'large' ? createOffHeapMap() : createLocalStorageMap(prefix);
  const gdrive = createDevBackupStore('gdrive', backup);

  return {
    appSwitcherPrivacy: { setPreviewHidden: () => Promise.resolve() },
    authenticator: createDevAuthenticator(screenLock),
    backupStores: isAppleDevice(device)
      ? { icloud: createDevBackupStore('icloud', backup), gdrive }
      : { gdrive },
    clock,
    cryptography: {
      createUuid: randomUUID,
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    device: createDevDevice(device),
    fileTransfer: createDevFileTransfer(),
    haptics: { playFeedback: noop },
    keyValueStore: createDevKeyValueStore(createMap('store/')),
    lifecycle: createDevLifecycle(),
    notifier: createDevNotifier(clock, notificationPermission),
    secureStorage: createDevSecureStorage(createMap('secure/')),
    TimePicker: previewOptions.hasRenderFailure ? FailingComponent : DevTimePicker,
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;
}
