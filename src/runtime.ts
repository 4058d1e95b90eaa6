import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Services } from '@/services/services';
import { createAppContext, type AppContext } from '@/store/appContext';
import { loadData } from '@/store/persistenceActions';
import { loadPasscode } from '@/store/lock/passcodeActions';
import { startAutoBackupSubscriber } from '@/subscribers/autoBackupSubscriber';
import { startBadgeSubscriber } from '@/subscribers/badgeSubscriber';
import { startDeviceLanguageSubscriber } from '@/subscribers/deviceLanguageSubscriber';
import { refreshFromDevice, startLifecycleSubscriber } from '@/subscribers/lifecycleSubscriber';
import { startLockSubscriber } from '@/subscribers/lockSubscriber';
import { startNotificationSetupSubscriber } from '@/subscribers/notificationSetupSubscriber';
import { startPersistenceSubscriber } from '@/subscribers/persistenceSubscriber';
import { startReminderSubscriber } from '@/subscribers/reminderSubscriber';
import { startResponseSubscriber } from '@/subscribers/responseSubscriber';
import type { Subscriber } from '@/subscribers/subscriber';
import { startTimeZoneSubscriber } from '@/subscribers/timeZoneSubscriber';
import { startWidgetSubscriber } from '@/subscribers/widgetSubscriber';

/** The store and its subscribers. It runs without React, as a background launch requires. */
export interface Runtime {
  app: AppContext;
  /** Resolves when the launch has finished and every subscriber is idle. */
  waitUntilIdle: () => Promise<void>;
  /** Brings reminders, the badge and the widgets up to date with the clock. */
  refreshOutputs: () => Promise<void>;
  stop: () => void;
}

async function launchApp(app: AppContext): Promise<void> {
  // The passcode is first: detecting a reinstall needs storage as it was before the first write.
  await loadPasscode(app);
  await loadData(app);
}

function startRuntime(services: Services): Runtime {
  const app = createAppContext(services);
  const subscribers: Subscriber[] = [
    // The lock is first, so that a resume locks the app before it removes the privacy cover.
    startLockSubscriber(app),
    startLifecycleSubscriber(app),
    startDeviceLanguageSubscriber(app),
    startPersistenceSubscriber(app),
    startAutoBackupSubscriber(app),
    startNotificationSetupSubscriber(app),
    startReminderSubscriber(app),
    startBadgeSubscriber(app),
    startWidgetSubscriber(app),
    startResponseSubscriber(app),
    startTimeZoneSubscriber(app),
  ];
  const launch = launchApp(app);

  async function waitUntilIdle(): Promise<void> {
    await launch;
    // A pass can change the state and so queue a pass in a subscriber that was already idle.
    let state;
    while (state !== app.store.getState()) {
      state = app.store.getState();
      for (const subscriber of subscribers) await subscriber.waitUntilIdle?.();
    }
  }

  return {
    app,
    waitUntilIdle,
    refreshOutputs() {
      refreshFromDevice(app);
      return waitUntilIdle();
    },
    stop() {
      for (const subscriber of subscribers) subscriber.stop();
    },
  };
}

/** Starts one runtime per `services`, so `<App>` and the background task share a store. */
export const getRuntime = memoizeByReference(startRuntime);
