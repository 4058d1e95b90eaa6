import { isEqual } from 'es-toolkit';

import type { LifecycleStatus } from '@/services/lifecycle';
import type { AppContext } from '@/store/appContext';
import { refreshToday } from '@/store/calendarActions';

import type { Subscriber } from './subscriber';

const MS_PER_MINUTE = 60_000;

/** Reads the date and the locale again, and triggers the subscribers that run on resume. */
export function refreshFromDevice(app: AppContext): void {
  refreshToday(app);
  const locale = app.services.device.getLocale();
  app.store.setState(({ deviceLocale, resumeCount }) => ({
    deviceLocale: isEqual(locale, deviceLocale) ? deviceLocale : locale,
    resumeCount: resumeCount + 1,
  }));
}

/** Keeps `today`, `deviceLocale` and `lifecycleStatus` current. */
export function startLifecycleSubscriber(app: AppContext): Subscriber {
  const { clock, lifecycle } = app.services;
  let timer: ReturnType<typeof setTimeout>;

  // One timer aimed at midnight would miss it if the user changed the clock.
  function scheduleMinuteTick(): void {
    const delayMs = MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE);
    timer = setTimeout(() => {
      refreshToday(app);
      scheduleMinuteTick();
    }, delayMs);
  }

  function handleStatus(lifecycleStatus: LifecycleStatus): void {
    app.store.setState({ lifecycleStatus });
    if (lifecycleStatus === 'active') refreshFromDevice(app);
  }

  scheduleMinuteTick();
  const unsubscribe = lifecycle.subscribeToStatus(handleStatus);

  return {
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
