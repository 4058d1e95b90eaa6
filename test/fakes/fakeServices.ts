import { createHash, randomUUID } from 'node:crypto';

import type { DeviceLocale } from '@/lib/settings/settings';

import { TODAY } from '../builders';
import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeBackupStore } from './fakeBackupStore';
import { createFakeClock } from './fakeClock';
import { createFakeDevice } from './fakeDevice';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeTimePicker } from './fakeTimePicker';
import { createFakeWidgetPublisher } from './fakeWidgetPublisher';

export interface FakeServicesOptions {
  now?: string;
  locale?: Partial<DeviceLocale>;
}

export function createFakeServices({ now = `${TODAY}T08:00`, locale }: FakeServicesOptions = {}) {
  const clock = createFakeClock(now);
  const timePicker = createFakeTimePicker();
  return {
    appSwitcherPrivacy: { setPreviewHidden: jest.fn(async () => {}) },
    authenticator: createFakeAuthenticator(),
    backupStores: { icloud: createFakeBackupStore(clock), gdrive: createFakeBackupStore(clock) },
    clock,
    cryptography: {
      createUuid: () => randomUUID(),
      computeSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    device: createFakeDevice(locale),
    fileTransfer: createFakeFileTransfer(),
    haptics: { playFeedback: jest.fn() },
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    notifier: createFakeNotifier(clock),
    secureStorage: createFakeSecureStorage(),
    timePicker,
    TimePicker: timePicker.Component,
    widgetPublisher: createFakeWidgetPublisher(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
